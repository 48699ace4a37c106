import { useEffect, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';

import { SPACE } from '../constants/theme';
import { CardSlice, Column } from './layout';
import { CellFrame, ROWS_STYLE } from './listFrame';
import { pageStyles } from './Screen';
import { Busy } from './states';

interface Props<Entry> {
  /** Undefined while the first page is being read. */
  rows: readonly Entry[] | undefined;
  loadMore?(): void;
  keyOf(row: Entry): string | number;
  renderRow(row: Entry, index: number): ReactElement;
  /** Neighbours with the same group share a card. Without this, all rows share one. */
  groupOf?(row: Entry): string | number;
  /** Above a group's card, given its first row. */
  renderGroupTitle?(row: Entry): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** The list returns to its top whenever this changes: give it the search or filter. */
  startOver?: string;
  /** The rows of its first screenful, where they are tall or stand under a header. The rest follow a moment later. */
  firstRows?: number;
  /** Draws fewer rows ahead, for a list that is laid out again at every key or save. */
  lean?: boolean;
  /** Told which rows are wholly in view. It must stay the same function. */
  onInView?(change: { viewableItems: ViewToken<Entry>[] }): void;
  ref?: Ref<FlatList<Entry> | null>;
}

const WHOLLY = { itemVisiblePercentThreshold: 100 };

interface CellProps<Entry> extends Pick<Props<Entry>, 'renderRow' | 'renderGroupTitle'> {
  row: Entry;
  index: number;
  first: boolean;
  last: boolean;
}

/** The list asks for every drawn row again as it scrolls. As a component, which the compiler memoises, an unchanged row costs nothing. */
function Cell<Entry>({ row, index, first, last, renderRow, renderGroupTitle }: CellProps<Entry>) {
  const title = first && renderGroupTitle?.(row);
  return (
    <>
      {title ? <View style={styles.title}>{title}</View> : null}
      <CardSlice first={first} last={last} style={last && styles.spaced}>
        {renderRow(row, index)}
      </CardSlice>
    </>
  );
}

/** Rows in cards, of which only about a screenful exists at a time. Rows are never recycled. */
export function PagedList<Entry>({
  rows,
  loadMore,
  keyOf,
  renderRow,
  groupOf,
  renderGroupTitle,
  header,
  footer,
  empty,
  startOver,
  firstRows = 10,
  lean,
  onInView,
  ref,
}: Props<Entry>) {
  const list = useRef<FlatList<Entry>>(null);
  useImperativeHandle<FlatList<Entry> | null, FlatList<Entry> | null>(ref, () => list.current);
  const started = useRef(startOver);
  useEffect(() => {
    if (started.current !== startOver) list.current?.scrollToOffset({ offset: 0, animated: false });
    started.current = startOver;
  }, [startOver]);
  const sameCard = (row: Entry, other: Entry | undefined) => other !== undefined && groupOf?.(row) === groupOf?.(other);
  return (
    <FlatList<Entry>
      ref={list}
      data={rows}
      keyExtractor={(row) => String(keyOf(row))}
      renderItem={({ item: row, index }) => (
        <Cell
          row={row}
          index={index}
          first={!sameCard(row, rows?.[index - 1])}
          last={!sameCard(row, rows?.[index + 1])}
          renderRow={renderRow}
          renderGroupTitle={renderGroupTitle}
        />
      )}
      ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column>{footer}</Column> : null}
      ListEmptyComponent={rows ? empty : <Busy />}
      // Only a row that is already drawn is ever scrolled to.
      onScrollToIndexFailed={() => undefined}
      onViewableItemsChanged={onInView}
      viewabilityConfig={onInView && WHOLLY}
      onEndReached={rows && loadMore}
      onEndReachedThreshold={1.5}
      initialNumToRender={firstRows}
      windowSize={lean ? 3 : 5}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      CellRendererComponent={CellFrame}
      contentContainerStyle={[pageStyles.content, ROWS_STYLE]}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACE.sm },
  spaced: { marginBottom: SPACE.md },
});
