import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Divider,
  IconTile,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
  useAnnouncement,
  XStack,
  YStack,
} from '../../../components';
import { TEXT_SCALES, type Settings } from '../../services/settings/settings';

type TextScale = Settings['textScale'];

interface TextSizeControlProps {
  textScale: TextScale;
  onChange: (textScale: TextScale) => void;
}

/** A stepper over `TEXT_SCALES`, above a sample that shows the size at once. */
export function TextSizeControl({ textScale, onChange }: TextSizeControlProps): ReactElement {
  const scaleIndex = TEXT_SCALES.indexOf(textScale);
  const percentage = `${Math.round(textScale * 100)}%`;
  const [wasPressed, setWasPressed] = useState(false);
  useAnnouncement(wasPressed ? `Text size ${percentage}` : undefined);

  function selectScale(nextScale: TextScale): void {
    setWasPressed(true);
    onChange(nextScale);
  }

  function renderStepButton(label: string, icon: LucideIcon, indexOffset: number): ReactElement {
    const nextScale = TEXT_SCALES[scaleIndex + indexOffset];
    return (
      <Touchable
        aria-label={label}
        disabled={nextScale === undefined}
        onPress={() => nextScale && selectScale(nextScale)}
        style={nextScale === undefined && styles.disabled}
      >
        <IconTile icon={icon} size={MIN_TOUCH_SIZE} tone={nextScale ? 'accent' : 'neutral'} />
      </Touchable>
    );
  }

  return (
    <Card>
      <XStack alignItems="center" padding={12} gap={12}>
        {renderStepButton('Smaller text', Minus, -1)}
        <Text variant="headline" isTabular flex={1} textAlign="center">
          {percentage}
        </Text>
        {renderStepButton('Larger text', Plus, 1)}
      </XStack>
      <Divider />
      <YStack paddingHorizontal={16} paddingVertical={12} gap={2}>
        <Text variant="headline">Can you read this at arm’s length?</Text>
        <Text variant="secondary" color="textMuted">
          This adds to your phone’s text size, up to 200%.
        </Text>
      </YStack>
    </Card>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
