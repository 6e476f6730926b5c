/** What the list and the detail screen say about an entry that holds no readable record. */
export const UNAVAILABLE_RECORD_TEXTS = {
  unreadable: {
    title: 'Unreadable record',
    subtitle: 'Its data is damaged',
    message: 'The stored data is damaged and cannot be shown. Your other records are not affected.',
  },
  newer: {
    title: 'Saved by a newer version',
    subtitle: 'Update Sonotrail to open it',
    message: 'Update Sonotrail to open this record. It stays on this phone until you delete it.',
  },
  missing: {
    title: 'Record not found',
    subtitle: 'It is no longer stored',
    message: 'This record is no longer stored on this phone.',
  },
};
