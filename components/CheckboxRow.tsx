import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { YStack } from '@tamagui/stacks';
import { Icon } from './Icon';
import { Text } from './Text';
import { ROW_STYLE } from './theme/metrics';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  description?: string;
  trailing?: ReactNode;
}

export function CheckboxRow({
  label,
  isChecked,
  onChange,
  description,
  trailing,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={ROW_STYLE}
    >
      <YStack
        width={24}
        height={24}
        borderRadius={7}
        borderWidth={2}
        borderColor={isChecked ? '$accent' : '$textMuted'}
        backgroundColor={isChecked ? '$accent' : 'transparent'}
        alignItems="center"
        justifyContent="center"
      >
        {isChecked && <Icon icon={Check} size={16} color="onAccent" strokeWidth={3} />}
      </YStack>
      <YStack flex={1}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        ) : null}
      </YStack>
      {trailing}
    </Touchable>
  );
}
