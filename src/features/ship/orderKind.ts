import { lotStore } from '@/database/stores/lots';
import { typedQuantity } from '@/features/recordForm/lines';
import type { FormKind } from '@/features/recordForm/types';
import { groupedBy } from '@/shared/utils/groups';
import { idParam } from '@/shared/utils/navigation';
import { sumOf } from '@/shared/utils/numbers';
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
    unbooked: [],
    proposedOn: today,
    memo: null,
  }),

  async linkedLine(sql, blank, item, params) {
    const lotId = idParam(params.lockedLotId ?? params.firstLotId);
    const qty = idParam(params.qty);
    const line = { ...blank, ...(qty ? typedQuantity(qty, item) : null) };
    const scanned = params.source === 'SCAN' ? line.qty : null;
    const [labelled] = lotId !== undefined && params.lockedLotId !== undefined ? await lotStore(sql).byIds([lotId]) : [];
    if (labelled?.qty === 0) return { ...line, scanned, unbooked: [{ lotNo: labelled.lotNo, expiry: labelled.expiry, qty: 0 }] };
    return {
      ...line,
      picks: lotId === undefined ? [] : [{ lotId, qty: 0 }],
      locked: params.lockedLotId !== undefined,
      scanned,
    };
  },

  bookedLines: async (_sql, { movements }, lineOf) =>
    [...groupedBy(movements, (movement) => movement.itemId)].map(([itemId, own]) => ({
      ...lineOf(itemId, -sumOf(own, (movement) => movement.qty)),
      memo: own[0]?.memo ?? null,
    })),

  readScan: (sql, match, lastItem) =>
    readShipScan(sql, match, match.kind !== 'label' && match.gtin === null ? (lastItem ?? undefined) : undefined),

  plan: planOn,
  book: (ledger, request, { amending }) =>
    amending === null ? order(ledger, request) : amendOrder(ledger, { ...request, recordId: amending }).then(() => amending),
};
