import { memo, type ReactNode, type Ref } from 'react';
import type { FlatList, ViewToken } from 'react-native';

import { PagedList } from '@/shared/components/PagedList';
import { Blank } from '@/shared/components/states';
import { identityKey } from '@/stock/rules/lotIdentity';

import type { ListedLine, ListFilter } from '../data/countList.repository';
import type { FigureQueue } from '../figureQueue';
import type { ListView } from '../hooks/useCountList';
import { COUNT_LOOK } from '../types';
import { CountRow, type BookShown, type RowActions } from './CountRow';

const BLANKS: Record<ListFilter | 'search', { title: string; message: string }> = {
  all: { title: 'No lot holds stock', message: 'If there is stock on the shelf, add it as a found lot.' },
  uncounted: { title: 'Every lot is counted', message: 'Tap Review to see the differences.' },
  differences: { title: 'No differences so far', message: 'Lots whose count differs from the book show here.' },
  search: { title: 'Nothing found', message: 'If it is on the shelf, add it as a found lot.' },
};

export interface ListActions {
  loadMore(): void;
  inView(change: { viewableItems: ViewToken<ListedLine>[] }): void;
}

interface Props {
  rows: ListedLine[] | undefined;
  view: ListView;
  shows: BookShown;
  queue: FigureQueue;
  actions: RowActions & ListActions;
  header: ReactNode;
  listRef: Ref<FlatList<ListedLine> | null>;
}

/** Memoised, so that the progress that follows each write does not draw the list again. */
export const CountRows = memo(function CountRows({ rows, view, shows, queue, actions, header, listRef }: Props) {
  const { filter, search, atLotId } = view;
  return (
    <PagedList<ListedLine>
      lean
      firstRows={8}
      ref={listRef}
      rows={rows}
      loadMore={actions.loadMore}
      onInView={actions.inView}
      startOver={`${filter} ${atLotId} ${search}`}
      header={header}
      keyOf={identityKey}
      renderRow={(line, index) => <CountRow listed={line} index={index} shows={shows} queue={queue} actions={actions} />}
      empty={<Blank icon={COUNT_LOOK.icon} {...BLANKS[search.trim() ? 'search' : filter]} />}
    />
  );
});
