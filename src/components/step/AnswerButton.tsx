import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  CONTROL_RADIUS,
  Icon,
  Text,
  TONE_COLORS,
  Touchable,
  useColors,
  useLayoutScale,
  YStack,
  type Tone,
} from '../../../components';

/** Highlights an answer with a color, an icon and a word for screen readers. */
export interface AnswerMark {
  tone: Tone;
  icon: LucideIcon;
  label: string;
}

interface AnswerButtonProps {
  label: string;
  description?: string;
  thumbnail?: ReactNode;
  mark?: AnswerMark;
  isDisabled: boolean;
  onPress: () => void;
}

export function AnswerButton({
  label,
  description,
  thumbnail,
  mark,
  isDisabled,
  onPress,
}: AnswerButtonProps): ReactElement {
  const colors = useColors();
  const { isStacked } = useLayoutScale();
  const markColors = mark && TONE_COLORS[mark.tone];
  return (
    <Touchable
      aria-label={[label, description, mark?.label].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: colors[markColors?.background ?? 'surface'],
          borderColor: colors[markColors?.foreground ?? 'border'],
        },
      ]}
    >
      {!isStacked && thumbnail}
      <YStack flex={1} paddingLeft={thumbnail && !isStacked ? 0 : 10} paddingVertical={2}>
        <Text variant="headline">{label}</Text>
        {description ? (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        ) : null}
      </YStack>
      {mark && <Icon icon={mark.icon} color={markColors?.foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 5,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
});
