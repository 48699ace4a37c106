import type { ReactNode } from 'react';

import { PagedList } from '@/shared/components/PagedList';
import { Txt } from '@/shared/components/Txt';
import type { PlannedRow } from '@/stock/import/planned';
import type { ImportKind } from '@/stock/import/types';

import { PlannedRowView } from './PlannedRowView';
import { groupKey, inPreviewOrder } from './rowOrder';
import { recordTitle } from './words';

interface Props {
  kind: ImportKind;
  rows: readonly PlannedRow[];
  header: ReactNode;
  onOpen?(row: PlannedRow): void;
}

const isSettled = (row: PlannedRow) => row.booked ?? (row.status === 'leftOut' && row.repeatOf);

/** A plan's rows, in a card for each delivery or order. */
export function PlannedRows({ kind, rows, header, onOpen }: Props) {
  const titleOf = ({ record }: PlannedRow) =>
    record &&
    kind !== 'opening' && (
      <Txt variant="label" role="heading" aria-level={2}>
        {recordTitle(record, kind)}
      </Txt>
    );
  return (
    <PagedList
      header={header}
      rows={inPreviewOrder(rows)}
      keyOf={(row) => row.line}
      groupOf={groupKey}
      renderGroupTitle={titleOf}
      renderRow={(row) => <PlannedRowView row={row} onPress={onOpen && !isSettled(row) ? () => onOpen(row) : undefined} />}
    />
  );
}
