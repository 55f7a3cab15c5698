import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 150;

interface SearchParam {
  /** The trimmed text to query, which follows the field after a pause in typing. */
  search: string;
  fieldProps: { value: string; onChangeText: (value: string) => void };
}

/** Stores a page's search text in the URL's `q`, so that it survives a reload and going back. */
export function useSearchParam(): SearchParam {
  const router = useRouter();
  const { q } = useLocalSearchParams();
  const search = typeof q === 'string' ? q.trim() : '';
  const [value, setValue] = useState(search);

  useEffect(() => {
    if (value.trim() === search) return;
    const timer = setTimeout(() => router.setParams({ q: value || undefined }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [router, value, search]);

  return { search, fieldProps: { value, onChangeText: setValue } };
}
