import {useEffect, useState} from 'react';
import {normalizeText} from '../utils/text';

const DEBOUNCE_DELAY_MS = 250;

/** The normalized `text` once typing has paused. Clearing it takes effect at once. */
export const useSearchQuery = text => {
  const typedQuery = normalizeText(text).replace(/\s+/g, ' ');
  const [query, setQuery] = useState(typedQuery);
  useEffect(() => {
    const timer = setTimeout(
      () => setQuery(typedQuery),
      typedQuery ? DEBOUNCE_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [typedQuery]);
  return typedQuery && query;
};
