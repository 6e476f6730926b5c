import type { ReactElement, ReactNode } from 'react';
import { SectionList } from 'react-native';
import { YStack } from '@tamagui/stacks';
import { GroupedCell } from './Card';
import { LIST_CONTENT_STYLE } from './Screen';
import { SectionHeader } from './Section';

interface ListSection<Item> {
  title: string;
  /** Shown at the trailing edge of the section header. */
  trailing?: ReactNode;
  data: readonly Item[];
}

export interface GroupedListProps<Item> {
  sections: readonly ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the list, above the first section. */
  header?: ReactElement;
}

/** A virtualized list with one card for each section. It fills a `Screen` with the list layout. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
}: GroupedListProps<Item>): ReactElement {
  return (
    <SectionList<Item, ListSection<Item>>
      sections={sections}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index, section }) => (
        <GroupedCell isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </GroupedCell>
      )}
      renderSectionHeader={({ section }) => (
        <YStack backgroundColor="$background" paddingTop={4} paddingBottom={8}>
          <SectionHeader title={section.title} trailing={section.trailing} />
        </YStack>
      )}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
      tabIndex={0}
    />
  );
}
