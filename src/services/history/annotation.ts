import { countCharacters } from './countCharacters';

/** The free text of a record. It is stored exactly as typed. */
export interface Annotation {
  label: string;
  note: string;
}

export const MAX_CHARACTER_COUNTS: Record<keyof Annotation, number> = { label: 40, note: 500 };

/** Returns how many characters `text` has above the limit of `field`, or 0. */
export function countExcessCharacters(field: keyof Annotation, text: string): number {
  return Math.max(0, countCharacters(text) - MAX_CHARACTER_COUNTS[field]);
}

export function isValidAnnotation({ label, note }: Annotation): boolean {
  return countExcessCharacters('label', label) === 0 && countExcessCharacters('note', note) === 0;
}
