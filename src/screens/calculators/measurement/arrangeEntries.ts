import type { Field } from '../../../services/content/schemas/calculatorSchema';

/** One input: a field, or one beat of it. */
export interface EntrySlot {
  field: Field;
  beatIndex: number;
  label: string;
}

function createSlot(field: Field, beatIndex: number): EntrySlot {
  const label = beatIndex === 0 ? field.label : `${field.symbol} beat ${beatIndex + 1}`;
  return { field, beatIndex, label: field.isOptional ? `${label} (optional)` : label };
}

/** With an odd count, the first slot has a row of its own, so that related fields stay paired. */
function pairSlots(slots: readonly EntrySlot[]): EntrySlot[][] {
  if (slots.length === 0) return [];
  const rowLength = slots.length % 2 === 0 ? 2 : 1;
  return [slots.slice(0, rowLength), ...pairSlots(slots.slice(rowLength))];
}

/** Returns the rows of inputs: two columns, or one when `isStacked`. */
export function arrangeEntries(
  fields: readonly Field[],
  beatCount: number,
  isStacked: boolean,
): EntrySlot[][] {
  const beatIndexes = Array.from({ length: beatCount }, (_, beatIndex) => beatIndex);
  if (isStacked) {
    return fields.flatMap((field) => beatIndexes.map((index) => [createSlot(field, index)]));
  }
  return beatIndexes.flatMap((index) => pairSlots(fields.map((field) => createSlot(field, index))));
}

/** Returns the slots in typing order: all beats of a measurement are taken before the next one. */
export function listEntries(fields: readonly Field[], beatCount: number): EntrySlot[] {
  return arrangeEntries(fields, beatCount, true).flat();
}

export function getSlotKey({ field, beatIndex }: EntrySlot): string {
  return `${field.id}/${beatIndex}`;
}
