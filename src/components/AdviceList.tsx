import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { Icon, RowGroup, Text, useLayoutScale, XStack, YStack } from '../../components';
import type { Advice } from '../services/algorithm/runResult';

const BADGE_SIZE = 24;

interface AdviceListProps {
  items: readonly Advice[];
  /** Omits the card, for use inside another one. */
  isCompact?: boolean;
}

/** Numbered actions. A withheld action shows its reason in red and takes no number. */
export function AdviceList({ items, isCompact = false }: AdviceListProps): ReactElement {
  const badgeSize = BADGE_SIZE * Math.min(useLayoutScale().scale, 1.3);
  const actions = items.filter((item) => !item.isWithheld);
  const rows = items.map((item) => (
    <XStack
      key={item.text}
      gap={isCompact ? 10 : 12}
      paddingHorizontal={isCompact ? 0 : 16}
      paddingVertical={isCompact ? 0 : 14}
      backgroundColor={item.isWithheld && !isCompact ? '$criticalSurface' : undefined}
    >
      <YStack
        width={badgeSize}
        height={badgeSize}
        borderRadius={badgeSize / 2}
        backgroundColor={item.isWithheld ? undefined : '$accentSurface'}
        alignItems="center"
        justifyContent="center"
      >
        {item.isWithheld ? (
          <Icon icon={Ban} size={20} color="critical" />
        ) : (
          <Text variant="caption" weight="bold" color="accent" maxScale={1.3}>
            {actions.indexOf(item) + 1}
          </Text>
        )}
      </YStack>
      <Text flex={1} color={item.isWithheld ? 'critical' : 'text'}>
        {item.text}
      </Text>
    </XStack>
  ));
  return isCompact ? <YStack gap={10}>{rows}</YStack> : <RowGroup>{rows}</RowGroup>;
}
