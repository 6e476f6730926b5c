import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  GroupedList,
  SearchField,
  useAnnouncement,
  YStack,
  type GroupedListProps,
} from '../../../components';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import type { SearchEntry } from '../../services/search/searchIndex';
import { searchItems } from '../../services/search/searchItems';
import { TabScreen } from '../TabScreen';

interface SearchTabScreenProps<Item> extends GroupedListProps<Item> {
  title: string;
  searchLabel: string;
  searchIndex: readonly SearchEntry<Item>[];
  /** Replaces `renderRow` while there is a query. */
  renderMatch?: (item: Item) => ReactElement;
  /** What to try when nothing matches. */
  noMatchHint: string;
}

function formatMatchCount(matchCount: number): string {
  if (matchCount === 0) return 'No matches';
  return matchCount === 1 ? '1 match' : `${matchCount} matches`;
}

/** A tab with a search field. It lists `sections` until there is a query, and then the matches. */
export function SearchTabScreen<Item extends { id: string }>({
  title,
  searchLabel,
  searchIndex,
  noMatchHint,
  sections,
  renderRow,
  renderMatch = renderRow,
  header,
}: SearchTabScreenProps<Item>): ReactElement {
  const { text, query, changeText } = useSearchQuery();
  const matches = useMemo(
    () => (query === '' ? undefined : searchItems(searchIndex, query)),
    [query, searchIndex],
  );
  useAnnouncement(matches && formatMatchCount(matches.length));

  function getListProps(): Omit<GroupedListProps<Item>, 'renderRow'> {
    if (!matches) return { sections, header };
    const matchSummary = formatMatchCount(matches.length);
    if (matches.length > 0) return { sections: [{ title: matchSummary, data: matches }] };
    return {
      sections: [],
      header: (
        <EmptyState icon={SearchX} title={matchSummary} message={noMatchHint}>
          <Button variant="tinted" label="Show all" onPress={() => changeText('')} />
        </EmptyState>
      ),
    };
  }

  return (
    <TabScreen
      title={title}
      layout="list"
      header={
        <YStack paddingVertical={4}>
          <SearchField label={searchLabel} value={text} onChangeText={changeText} />
        </YStack>
      }
    >
      {/* The key resets the scroll position, so that the best match is in view. */}
      <GroupedList key={query} renderRow={matches ? renderMatch : renderRow} {...getListProps()} />
    </TabScreen>
  );
}
