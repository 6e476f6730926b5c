export { XStack, YStack } from '@tamagui/stacks';
export { BulletList } from './BulletList';
export { BulletSection } from './BulletSection';
export { Button, HeaderButton, IconButton } from './Button';
export { ButtonRow } from './ButtonRow';
export { Callout } from './Callout';
export { Card, Divider, GroupedCell, RowGroup } from './Card';
export { CheckboxRow } from './CheckboxRow';
export { Chip } from './Chip';
export { ChipGroup } from './ChipGroup';
export { ConfirmDialog } from './ConfirmDialog';
export { DestructiveRow } from './DestructiveRow';
export { Disclosure } from './Disclosure';
export { DoubleTapGuard } from './DoubleTapGuard';
export { EmptyState } from './EmptyState';
export { FadeIn } from './FadeIn';
export { GroupedList, type GroupedListProps } from './GroupedList';
export { Icon, IconTile } from './Icon';
export { ListRow } from './ListRow';
export { NumberField, type NumberFieldHandle } from './NumberField';
export { ProgressBar } from './ProgressBar';
export { LIST_CONTENT_STYLE, Screen } from './Screen';
export { SearchField } from './SearchField';
export { Section, SectionHeader } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { Text } from './Text';
export { TextField } from './TextField';
export { TONE_COLORS, type ColorName, type Tone } from './theme/colors';
export { FONT_ASSETS } from './theme/fontAssets';
export * from './theme/metrics';
export {
  ScanTheme,
  ThemeProvider,
  useActiveColorScheme,
  useColors,
  useLayoutScale,
} from './theme/ThemeProvider';
export { FONT_FAMILIES } from './theme/typography';
export { ToastProvider, useShowToast } from './Toast';
export { Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
export { useDoubleTapLock } from './useDoubleTapLock';
