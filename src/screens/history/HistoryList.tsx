import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { GroupedCell, LIST_CONTENT_STYLE, SectionHeader, YStack } from '../../../components';
import { useHistoryStore } from '../../hooks/appState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { groupEntriesByDay, type DayGroup } from '../../services/history/groupEntriesByDay';
import { PAGE_SIZE } from '../../services/history/recordKeys';
import type { HistoryEntry } from '../../services/history/recordStorage';
import { HistoryRow } from './HistoryRow';

const DAY_TITLE_REFRESH_MS = 60_000;

/** FlashList otherwise keeps the first row anchored, and a new record lands above the viewport. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface ListItem {
  entry: HistoryEntry;
  /** Set on the first entry of a day. */
  dayTitle: string | undefined;
  isLastOfDay: boolean;
}

function listItems({ title, entries }: DayGroup): ListItem[] {
  return entries.map((entry, entryIndex) => ({
    entry,
    dayTitle: entryIndex === 0 ? title : undefined,
    isLastOfDay: entryIndex === entries.length - 1,
  }));
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  const { entry, dayTitle, isLastOfDay } = item;
  return (
    <YStack gap={8} paddingBottom={isLastOfDay ? 12 : 0}>
      {dayTitle !== undefined && <SectionHeader title={dayTitle} />}
      <GroupedCell isFirst={dayTitle !== undefined} isLast={isLastOfDay}>
        <HistoryRow entry={entry} />
      </GroupedCell>
    </YStack>
  );
}

export function HistoryList({ keys }: { keys: readonly string[] }): ReactElement {
  const navigation = useNavigation();
  const historyStore = useHistoryStore();
  const currentTime = useCurrentTime(DAY_TITLE_REFRESH_MS);
  const [pageCount, setPageCount] = useState(1);
  const items = useMemo(() => {
    const entries = keys.slice(0, pageCount * PAGE_SIZE).map(historyStore.getEntry);
    return groupEntriesByDay(entries, currentTime).flatMap(listItems);
  }, [historyStore, keys, pageCount, currentTime]);

  // FlashList calls this again after each change of `data`, so the last page must change nothing.
  // A hidden list can have no height, which also counts as its end.
  function loadNextPage(): void {
    if (items.length < keys.length && navigation.isFocused()) setPageCount(pageCount + 1);
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ entry }) => entry.key}
      getItemType={({ dayTitle }) => (dayTitle === undefined ? 'row' : 'rowWithHeader')}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
