import { listed } from '@/features/history/moveWords';
import { REASON_WORDS } from '@/features/history/operationLooks';
import { formatDay } from '@/shared/utils/day';
import { countOf, sumOf } from '@/shared/utils/numbers';
import { formatQuantity } from '@/stock/rules/quantity';
import type { Trace, TracedParty } from '@/stock/commands/trace';

export const SIDES = {
  from: { heading: 'Came from', party: 'supplier', record: ['delivery', 'deliveries'] },
  to: { heading: 'Went to', party: 'customer', record: ['order', 'orders'] },
} as const;

export type Side = keyof typeof SIDES;

type Cause = Trace['losses'][number]['cause'];

export const causeWords = (cause: Cause): string => (cause === 'COUNT' ? 'Count differences' : REASON_WORDS[cause]);

export const partyName = ({ party }: TracedParty, side: Side): string => party ?? `No ${SIDES[side].party} named`;

/** "60 in from 1 supplier, 14 out to 8 customers, 46 left". */
export function traceAnswer(trace: Trace): string {
  const amount = (qty: number) => formatQuantity(qty, trace.item);
  const total = (parts: readonly { qty: number }[]) => sumOf(parts, ({ qty }) => qty);
  const sideWords = (side: Side, way: string) => {
    const named = trace[side].filter(({ party }) => party !== null);
    const unnamed = total(trace[side]) - total(named);
    const whom = named.length > 0 ? ` ${side} ${countOf(named.length, SIDES[side].party)}` : '';
    return `${amount(total(trace[side]))} ${way}${whom}${whom && unnamed !== 0 ? ` (${amount(unnamed)} with no name)` : ''}`;
  };
  const lostTo = (wanted: Cause) => total(trace.losses.filter(({ cause }) => cause === wanted));
  const [sentBack, missing] = [lostTo('RETURNED'), lostTo('COUNT')];
  const writtenOff = total(trace.losses) - sentBack - missing;
  const losses = [
    sentBack !== 0 && `${amount(sentBack)} sent back`,
    writtenOff !== 0 && `${amount(writtenOff)} written off`,
    missing !== 0 && `${amount(Math.abs(missing))} ${missing > 0 ? 'missing' : 'found'} in counts`,
  ];
  return [sideWords('from', 'in'), sideWords('to', 'out'), ...losses, `${amount(trace.left)} left`].filter(Boolean).join(', ');
}

/** "5 Jan 2027 · INV-7", or "3 orders · 2 Jan 2027 – 5 Jan 2027". */
export function recordsWords({ records }: TracedParty, side: Side): string {
  const days = [...new Set([records[0], records.at(-1)].flatMap((record) => (record ? [formatDay(record.day)] : [])))].join(
    ' – ',
  );
  const [one, many] = SIDES[side].record;
  return records.length === 1 ? listed(days, records[0]?.reference) : listed(countOf(records.length, one, many), days);
}
