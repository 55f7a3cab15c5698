import { useFocusEffect } from 'expo-router';
import { use, useCallback } from 'react';
import { CompanyNameContext } from './logo.tsx';

/** Shows `title` in the browser's tab and history while the calling screen is focused. */
export function useDocumentTitle(title: string | undefined): void {
  const companyName = use(CompanyNameContext);
  useFocusEffect(
    useCallback(() => {
      const fullTitle = title ? `${title} · ${companyName}` : companyName;
      document.title = fullTitle;
      return () => {
        // The next screen may have set its own title already.
        if (document.title === fullTitle) document.title = companyName;
      };
    }, [title, companyName]),
  );
}
