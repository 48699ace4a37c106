import { useToday } from '@/providers/CalendarProvider';
import { Cluster } from '@/shared/components/layout';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { type Tone } from '@/shared/constants/theme';
import { formatDay, localDay } from '@/shared/utils/day';
import { formatNumber } from '@/shared/utils/numbers';
import { isGood, type GoodRow, type PlannedRow } from '@/stock/import/plan';
import { expiryWarning } from '@/stock/rules/expiry';

import { effectWords } from '../words';

const STATUS_LOOKS: Record<PlannedRow['status'], { label: string; tone?: Tone }> = {
  new: { label: 'New', tone: 'good' },
  update: { label: 'Update' },
  error: { label: 'Error', tone: 'danger' },
  leftOut: { label: 'Left out', tone: 'neutral' },
};

function Effects({ row }: { row: GoodRow }) {
  const today = useToday();
  const warnings = [
    row.receipt?.expiry && expiryWarning(row.receipt.expiry, today),
    row.namesake && 'Another item has the same name.',
  ];
  return (
    <>
      <Txt variant="meta">{effectWords(row).join('\n')}</Txt>
      {warnings.some(Boolean) && (
        <Txt variant="meta" tone="warning">
          {warnings.filter(Boolean).join(' ')}
        </Txt>
      )}
    </>
  );
}

export function PlannedRowView({ row }: { row: PlannedRow }) {
  const good = isGood(row) ? row : undefined;
  const receipt = good?.receipt;
  return (
    <Row
      title={good?.item.name ?? (row.label || 'No name')}
      amount={receipt && `+${formatNumber(receipt.qty)}`}
      unit={good?.item.unit}>
      <Cluster>
        <Txt variant="small">{`Row ${row.line}`}</Txt>
        <Pill {...STATUS_LOOKS[row.status]} />
        {receipt?.repeatOf && <Pill tone="warning" label={`Imported ${formatDay(localDay(receipt.repeatOf))}`} />}
      </Cluster>
      {isGood(row) ? (
        <Effects row={row} />
      ) : (
        <Txt variant="meta" tone={row.status === 'error' ? 'danger' : undefined}>
          {row.reason}
        </Txt>
      )}
    </Row>
  );
}
