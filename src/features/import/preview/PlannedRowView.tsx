import { useToday } from '@/providers/CalendarProvider';
import { Cluster } from '@/shared/components/layout';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatDay, localDay } from '@/shared/utils/day';
import { isGood, type GoodRow, type PlannedRow, type UnusedRow } from '@/stock/import/planned';
import { expiryWarning } from '@/stock/rules/expiry';
import { formatChange } from '@/stock/rules/quantity';

import { effectWords } from './words';

const STATUS_WORDS = { new: 'New', update: 'Update', unchanged: 'Unchanged', error: 'Error', leftOut: 'Left out' };

function Effects({ row }: { row: GoodRow }) {
  const today = useToday();
  const effects = effectWords(row).join('\n');
  const warnings = [
    row.receipt?.expiry && expiryWarning(row.receipt.expiry, today),
    row.receipt?.held && 'This lot is on hold.',
    row.namesake && 'Another item has the same name.',
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      {effects !== '' && <Txt variant="meta">{effects}</Txt>}
      {warnings !== '' && (
        <Txt variant="meta" tone="warning">
          {warnings}
        </Txt>
      )}
    </>
  );
}

const isAtFault = (row: PlannedRow): row is UnusedRow => row.status === 'error' && !row.heldBack;

export function PlannedRowView({ row, onPress }: { row: PlannedRow; onPress?(): void }) {
  const good = isGood(row) ? row : undefined;
  const change = good?.receipt?.qty ?? (good?.shipped && -good.shipped);
  // A sale neither makes nor updates anything, and a row at fault says so in its pill.
  const status = good?.shipped || isAtFault(row) ? '' : ` · ${STATUS_WORDS[row.status]}`;
  return (
    <Row
      title={row.item?.name ?? (row.label || 'No name')}
      amount={good && change ? formatChange(change, good.item) : undefined}
      unit={good?.item.unit}
      trailing={onPress && isAtFault(row) ? <Txt variant="label">Fix</Txt> : undefined}
      onPress={onPress}>
      <Cluster>
        <Txt variant="small">{`Row ${row.line}${status}`}</Txt>
        {isAtFault(row) && <Pill tone="danger" label={STATUS_WORDS.error} />}
        {row.repeatOf && <Pill tone="warning" label={`Booked ${formatDay(localDay(row.repeatOf))}`} />}
      </Cluster>
      {isGood(row) ? (
        <Effects row={row} />
      ) : (
        <Txt variant="meta" tone={isAtFault(row) ? 'danger' : undefined}>
          {row.reason}
        </Txt>
      )}
    </Row>
  );
}
