import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { ROW_STYLE } from './theme/metrics';
import { useLayoutScale } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown at the trailing edge, or under the title with large text. */
  value?: string;
  titleColor?: ColorName;
  valueColor?: ColorName;
  /** An icon or thumbnail. Decorative, so it yields its width to large text. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass `null` for none. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  titleColor = 'text',
  valueColor = 'textMuted',
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={20} />,
}: ListRowProps): ReactElement {
  const { isStacked } = useLayoutScale();
  const children = (
    <>
      {!isStacked && leading}
      <View style={[styles.body, !isStacked && styles.inlineBody]}>
        <View style={[styles.titles, !isStacked && styles.inlineTitles]}>
          <Text weight={subtitle ? 'semibold' : 'regular'} color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            color={valueColor}
            isTabular
            maxWidth={isStacked ? '100%' : '55%'}
            textAlign={isStacked ? 'left' : 'right'}
          >
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={ROW_STYLE}>
      {children}
    </Touchable>
  ) : (
    <View style={ROW_STYLE}>{children}</View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2 },
  inlineBody: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { gap: 1 },
  inlineTitles: { flex: 1 },
});
