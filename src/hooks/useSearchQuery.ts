import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

/** Converts the text of a search field to the debounced `q` parameter. */
export function useSearchQuery(text: string): string | undefined {
  const query = text.trim();
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  // Clearing the field takes effect at once.
  return query && debouncedQuery ? debouncedQuery : undefined;
}
