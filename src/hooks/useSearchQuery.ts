import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_DELAY_MS = 150;

interface SearchQuery {
  /** What the search field shows. */
  text: string;
  /** `text` without outer spaces, once typing pauses. It empties at once with the field. */
  query: string;
  changeText: (text: string) => void;
}

export function useSearchQuery(): SearchQuery {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const setDebouncedQuery = useMemo(() => debounce(setQuery, DEBOUNCE_DELAY_MS), []);
  useEffect(() => setDebouncedQuery.cancel, [setDebouncedQuery]);

  function changeText(nextText: string): void {
    const nextQuery = nextText.trim();
    setText(nextText);
    setDebouncedQuery(nextQuery);
    if (nextQuery === '') setDebouncedQuery.flush();
  }

  return { text, query, changeText };
}
