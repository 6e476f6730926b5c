import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, type ReactElement } from 'react';
import {
  Icon,
  NumberField,
  Text,
  useAnnouncement,
  useLayoutScale,
  XStack,
  YStack,
  type NumberFieldHandle,
} from '../../../../components';
import { useSettings } from '../../../hooks/appState';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import { getDisplayUnit } from '../../../services/calculators/fieldUnits';
import { getEntryText } from '../../../services/calculators/measurementForm';
import type { Field } from '../../../services/content/schemas/calculatorSchema';
import { arrangeEntries, getSlotKey, listEntries, type EntrySlot } from './arrangeEntries';

function FieldError({ label, message }: { label: string; message: string }): ReactElement {
  const text = `${label}: ${message}`;
  useAnnouncement(text);
  return (
    <XStack role="alert" gap={6} paddingHorizontal={4}>
      <YStack paddingTop={2}>
        <Icon icon={CircleAlert} size={16} color="critical" />
      </YStack>
      <Text variant="secondary" color="critical" flex={1}>
        {text}
      </Text>
    </XStack>
  );
}

interface MeasurementFieldsProps {
  state: MeasurementFormState;
  fields: readonly Field[];
  hasInitialFocus: boolean;
}

export function MeasurementFields({
  state,
  fields,
  hasInitialFocus,
}: MeasurementFieldsProps): ReactElement {
  const { diameterUnit } = useSettings();
  const { isStacked } = useLayoutScale();
  const handleBySlotKey = useRef(new Map<string, NumberFieldHandle | null>());
  const slotKeys = listEntries(fields, state.beatCount).map(getSlotKey);

  function findError({ field, beatIndex }: EntrySlot): string | undefined {
    return state.errors.find((error) => error.fieldId === field.id && error.beatIndex === beatIndex)
      ?.message;
  }

  function renderField(slot: EntrySlot): ReactElement {
    const { field, beatIndex, label } = slot;
    const slotKey = getSlotKey(slot);
    const slotIndex = slotKeys.indexOf(slotKey);
    const nextKey = slotKeys[slotIndex + 1];
    return (
      <NumberField
        key={slotKey}
        ref={(handle) => {
          handleBySlotKey.current.set(slotKey, handle);
        }}
        label={label}
        unit={getDisplayUnit(field, diameterUnit)}
        text={getEntryText(state.form, field.id, beatIndex)}
        errorMessage={findError(slot)}
        hasInitialFocus={hasInitialFocus && slotIndex === 0}
        onChangeText={(text) => state.typeText(field.id, beatIndex, text)}
        onBlur={state.finishTyping}
        onNext={nextKey ? () => handleBySlotKey.current.get(nextKey)?.focus() : undefined}
      />
    );
  }

  function renderError(slot: EntrySlot): ReactElement | null {
    const message = findError(slot);
    return message ? (
      <FieldError key={getSlotKey(slot)} label={slot.label} message={message} />
    ) : null;
  }

  return (
    <YStack gap={10}>
      {arrangeEntries(fields, state.beatCount, isStacked).map((row) => (
        <YStack key={row.map(getSlotKey).join()} gap={6}>
          <XStack gap={10}>{row.map(renderField)}</XStack>
          {row.map(renderError)}
        </YStack>
      ))}
    </YStack>
  );
}
