import { router } from 'expo-router';

import { correctionWords, listed, lotWords, sideEffectWords } from '@/features/history/moveWords';
import { OPERATION_LOOKS } from '@/features/history/operationLooks';
import { totalsOf } from '@/features/history/totals';
import { ShareDeliveryButton, ShareOrdersButton } from '@/features/paperwork/components/ShareButtons';
import { useMoney } from '@/providers/settings';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Card, Cluster } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { Txt } from '@/shared/components/Txt';
import { formatDay, formatInstant } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { countOf, formatNumber, sumOf } from '@/shared/utils/numbers';
import { formatAmount } from '@/stock/rules/quantity';

import type { BookedRecord } from '../data/record.repository';

/** More than these are only counted. */
const NAMED_ADJUSTMENTS = 5;

function Totals({ record: { kind, lines } }: { record: BookedRecord }) {
  const money = useMoney();
  // What a return binned is the same goods over again.
  const own = lines.filter((line) => sideEffectWords(line, kind) === null && (kind !== 'RETURN' || line.reason === null));
  const { items, amount, cost, uncosted } = totalsOf(own);
  return (
    <>
      <SummaryStrip
        figures={[
          { label: 'Items', value: formatNumber(items) },
          amount
            ? { label: 'Quantity', value: amount }
            : { label: 'Lots', value: formatNumber(new Set(own.map((line) => line.lotId)).size) },
          ...(cost === null ? [] : [{ label: 'Total cost', value: money.amount(cost) }]),
        ]}
      />
      {cost !== null && uncosted > 0 && (
        <Txt variant="meta">{`The total leaves out ${countOf(uncosted, 'line')} with no cost.`}</Txt>
      )}
    </>
  );
}

function CountedAlready({ record }: { record: BookedRecord }) {
  const seen = [...groupedBy(record.countAdjustments, (move) => `${move.lotId} ${move.day}`).values()]
    .map((moves) => ({ ...moves[0], qty: Math.abs(sumOf(moves, (move) => move.qty)) }))
    .filter(({ qty }) => qty > 0);
  if (seen.length === 0) return null;
  const named = seen
    .slice(0, NAMED_ADJUSTMENTS)
    .map((move) => listed(`${formatAmount(move.qty, move)} ${move.itemName}`, lotWords(move), `counted ${formatDay(move.day)}`));
  const more = seen.length > NAMED_ADJUSTMENTS ? [`and ${countOf(seen.length - NAMED_ADJUSTMENTS, 'more lot')}`] : [];
  return (
    <Callout
      tone="neutral"
      icon="clipboard-check-outline"
      message="A later count already included this, so the stock stayed as counted."
      detail={[...named, ...more].join('\n')}
    />
  );
}

function Actions({ record: { id, kind, lines, importedOrders } }: { record: BookedRecord }) {
  if (importedOrders)
    return (
      <Cluster>
        <ShareOrdersButton recordId={id} />
      </Cluster>
    );
  if (kind === 'SHIP' && lines.length > 0) {
    const startReturn = () => router.push({ pathname: '/record/return', params: { id } });
    return (
      <Cluster>
        <Button compact grow variant="secondary" icon={OPERATION_LOOKS.RETURN.icon} label="Return" onPress={startReturn} />
        <ShareOrdersButton recordId={id} />
      </Cluster>
    );
  }
  if (!lines.some((line) => line.qty > 0 && (line.flow === 'IN' || line.flow === 'OPENING'))) return null;
  const printLabels = () => router.push({ pathname: '/labels', params: { recordId: id } });
  return (
    <Cluster>
      <Button compact grow variant="secondary" icon="qrcode" label="Print labels" onPress={printLabels} />
      <ShareDeliveryButton recordId={id} />
    </Cluster>
  );
}

/** What stands above a record's lines. */
export function RecordSummary({ record }: { record: BookedRecord }) {
  const { kind, undoneAt, lines } = record;
  const { noun } = OPERATION_LOOKS[kind];
  const [now, was] = correctionWords(record);
  return (
    <>
      {undoneAt && <Callout tone="warning" icon="undo" message={`This ${noun} was undone on ${formatInstant(undoneAt)}.`} />}
      {now ? (
        <Card flush>
          <Row title={now} meta={was} onPress={() => router.push(`/lot/${record.lotId}`)} />
        </Card>
      ) : lines.length > 0 ? (
        <Totals record={record} />
      ) : (
        record.importedOrders === null && <Callout tone="neutral" message={`This ${noun} moves no stock.`} />
      )}
      <CountedAlready record={record} />
      {!undoneAt && <Actions record={record} />}
    </>
  );
}
