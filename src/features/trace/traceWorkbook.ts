import type { WorkbookRequest } from '@/features/spreadsheet/shareWorkbook';
import type { Worksheet } from '@/features/spreadsheet/types';
import type { Day } from '@/shared/utils/day';
import { lotCaption } from '@/stock/rules/lotIdentity';
import { inUnits } from '@/stock/rules/quantity';
import type { Trace } from '@/stock/commands/trace';

import { causeWords, partyName, traceAnswer, type Side } from './traceWords';

/** One step forward and one step back, a row to each record. Customers come first, since a recall starts with them. */
export function traceWorkbook(trace: Trace, today: Day, shopName: string | null): WorkbookRequest {
  const { item, lots } = trace;
  const lotNumbers = [...new Set(lots.map((lot) => lot.lotNo).filter(Boolean))].join(', ');
  const sideSheet = (side: Side, who: string): Worksheet => ({
    name: `${who}s`,
    headings: [who, 'Day', 'Reference', 'Item', 'Lot', 'Quantity', 'Unit'],
    dayColumns: ['Day'],
    rows: trace[side].flatMap((party) =>
      party.records.map(({ day, reference, qty }) => [
        partyName(party, side),
        day,
        reference,
        item.name,
        lotNumbers,
        inUnits(qty, item),
        item.unit,
      ]),
    ),
  });
  const summary: Worksheet = {
    name: 'Summary',
    headings: ['Trace of', item.name],
    rows: [
      ...(shopName === null ? [] : [['Shop', shopName]]),
      ['Made on', today],
      ['Unit', item.unit],
      ['In all', traceAnswer(trace)],
      ['On hold', trace.held ? 'Yes' : 'No'],
      ...trace.losses.map(({ cause, qty }) => [causeWords(cause), inUnits(qty, item)]),
      ...lots.map((lot) => [`Left of ${lotCaption(lot)}`, inUnits(lot.qty, item)]),
    ],
  };
  return {
    name: `trace ${lotNumbers || item.name} ${today}`,
    worksheets: async () => [sideSheet('to', 'Customer'), sideSheet('from', 'Supplier'), summary],
  };
}
