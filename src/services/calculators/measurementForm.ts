import type { MeasurementCalculator, Method, Mode } from '../content/schemas/calculatorSchema';

/** What the user has typed and chosen in a measurement calculator. */
export interface MeasurementForm {
  modeId: string | undefined;
  /** One text per beat, as typed. An absent field or beat is empty. */
  textsByFieldId: Readonly<Record<string, readonly string[]>>;
  /** The user answered the unit question for the current texts. */
  isUnitConfirmed: boolean;
}

/** Returns an empty form in mode `modeId`, or in the first mode when the calculator has no such one. */
export function createForm(calculator: MeasurementCalculator, modeId?: string): MeasurementForm {
  return {
    modeId: (findMode(calculator, modeId) ?? calculator.modeSwitch?.modes[0])?.id,
    textsByFieldId: {},
    isUnitConfirmed: false,
  };
}

export function getEntryText(form: MeasurementForm, fieldId: string, beatIndex: number): string {
  return form.textsByFieldId[fieldId]?.[beatIndex] ?? '';
}

/** Returns `form` with one text replaced. The unit question applies again to the changed texts. */
export function setEntryText(
  form: MeasurementForm,
  fieldId: string,
  beatIndex: number,
  text: string,
): MeasurementForm {
  const length = Math.max(form.textsByFieldId[fieldId]?.length ?? 0, beatIndex + 1);
  const texts = Array.from({ length }, (_, index) =>
    index === beatIndex ? text : getEntryText(form, fieldId, index),
  );
  return {
    ...form,
    textsByFieldId: { ...form.textsByFieldId, [fieldId]: texts },
    isUnitConfirmed: false,
  };
}

export function isFieldEmpty(form: MeasurementForm, fieldId: string): boolean {
  return (form.textsByFieldId[fieldId] ?? []).every((text) => text === '');
}

export function findMode(
  calculator: MeasurementCalculator,
  modeId: string | undefined,
): Mode | undefined {
  return calculator.modeSwitch?.modes.find((mode) => mode.id === modeId);
}

/** Returns the methods that are available in a mode, in order of preference. */
export function listMethods(
  calculator: MeasurementCalculator,
  modeId: string | undefined,
): Method[] {
  return calculator.methods.filter(
    (method) => method.modeId === undefined || method.modeId === modeId,
  );
}

/** Returns `calculator` with `modeId` as its only mode. */
export function restrictToMode(
  calculator: MeasurementCalculator,
  modeId: string,
): MeasurementCalculator {
  const { modeSwitch } = calculator;
  if (!modeSwitch) return calculator;
  const modes = modeSwitch.modes.filter((mode) => mode.id === modeId);
  return { ...calculator, modeSwitch: { ...modeSwitch, modes } };
}
