import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Chip, Text, XStack, YStack } from '../../../../components';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';

interface BeatControlsProps {
  state: MeasurementFormState;
  /** Further chips for the same row. */
  children?: ReactNode;
}

export function BeatControls({ state, children }: BeatControlsProps): ReactElement | null {
  const { beatAveraging } = state.calculator;
  if (!beatAveraging && !children) return null;
  return (
    <YStack marginVertical={-6}>
      {state.beatCount > 1 && (
        <Text variant="secondary" color="textMuted" paddingHorizontal={4} paddingTop={2}>
          {beatAveraging?.hint} Empty beats are left out.
        </Text>
      )}
      <XStack flexWrap="wrap" columnGap={8}>
        {beatAveraging && state.beatCount < beatAveraging.maxBeatCount && (
          <Chip label="Add beat" icon={Plus} onPress={state.addBeat} />
        )}
        {children}
      </XStack>
    </YStack>
  );
}
