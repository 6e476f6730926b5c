import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { YStack } from '@tamagui/stacks';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card that starts collapsed. */
export function Disclosure({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text weight="semibold" flex={1}>
          {title}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
      </Touchable>
      {isExpanded && (
        <YStack paddingHorizontal={16} paddingBottom={16} gap={12}>
          {children}
        </YStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
});
