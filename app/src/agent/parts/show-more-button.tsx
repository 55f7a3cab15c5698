import type { ReactNode } from 'react';
import type { Pages } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { ActionButton } from './action-button.tsx';
import { partsText } from './text.ts';

export function ShowMoreButton<Item>({ pages }: { pages: Pages<Item> }): ReactNode {
  const text = useText(partsText);
  return (
    <ActionButton label={text.showMore} busy={pages.isFetchingNextPage} onPress={pages.loadMore} />
  );
}
