import { repositoryOn } from '@/database/repository';
import { typedQuantity } from '@/features/recordForm/lines';
import type { FormKind } from '@/features/recordForm/types';
import { idParam } from '@/shared/utils/navigation';
import { amendOrder } from '@/stock/commands/amend';
import { order } from '@/stock/commands/order';
import type { OrderLine } from '@/stock/records/types';

import { planOn, readShipFacts, readShipScan, type ShipFacts } from './data/ship.repository';
import { addShipScan, AS_PROPOSED, type ShipLine } from './shipLine';
import { viewShipLine } from './splitView';

export const ORDER: FormKind<ShipLine, ShipFacts, OrderLine> = {
  kind: 'SHIP',
  amends: ['SHIP'],
  readFacts: readShipFacts,
  view: viewShipLine,
  addScan: addShipScan,
  // With one line for each item, no two lines can claim the same units.
  lineFor: (lines, item) => lines.find((line) => line.itemId === item.id),

  blankLine: (base, _item, _lines, { today }) => ({
    ...base,
    ...AS_PROPOSED,
    locked: false,
    includeExpired: false,
    includeShort: false,
    found: [],
    proposedOn: today,
    memo: null,
  }),

  async linkedLine(_sql, blank, item, params) {
    const lotId = idParam(params.lockedLotId ?? params.firstLotId);
    const qty = idParam(params.qty);
    const line = { ...blank, ...(qty ? typedQuantity(qty, item) : null) };
    return {
      ...line,
      picks: lotId === undefined ? [] : [{ lotId, qty: 0 }],
      locked: params.lockedLotId !== undefined,
      scanned: params.source === 'SCAN' ? line.qty : null,
    };
  },

  async bookedLines(sql, recordId, blankFor) {
    const totals = new Map<number, { qty: number; memo: string | null }>();
    for (const { itemId, qty, memo = null } of await repositoryOn(sql).journal.standing(recordId)) {
      totals.set(itemId, { qty: (totals.get(itemId)?.qty ?? 0) - qty, memo: totals.get(itemId)?.memo ?? memo });
    }
    const lines: ShipLine[] = [];
    for (const [itemId, { qty, memo }] of totals) {
      const [blank, item] = await blankFor(itemId);
      lines.push({ ...blank, ...typedQuantity(qty, item), memo });
    }
    return lines;
  },

  restated: ({ picks }) => ({ ...AS_PROPOSED, picks: picks.map(({ lotId }) => ({ lotId, qty: 0 })), found: [] }),

  readScan: (sql, match, lastItem) =>
    readShipScan(sql, match, match.kind !== 'label' && match.gtin === null ? (lastItem ?? undefined) : undefined),

  plan: planOn,
  book: (ledger, request, { amending }) =>
    amending === null ? order(ledger, request) : amendOrder(ledger, { ...request, recordId: amending }).then(() => amending),
};
