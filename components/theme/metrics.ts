export const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 640;
export const CARD_RADIUS = 18;
export const CONTROL_RADIUS = 14;
export const MIN_TOUCH_SIZE = 48;
export const MOTION_DURATION_MS = 200;

/** Centers a container and limits its width on tablets. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** One row of a `RowGroup`. */
export const ROW_STYLE = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: 16,
  paddingVertical: 12,
} as const;
