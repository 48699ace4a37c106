import { repositoryOn } from '@/database/repository';
import { emptyBoxes } from '@/features/lots/quantityDraft';
import { draftOfExpiry, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { typedQuantity } from '@/features/recordForm/lines';
import type { FormKind } from '@/features/recordForm/types';
import { fillFrom } from '@/features/scan/inForms';
import { required } from '@/shared/utils/errors';
import { idParam } from '@/shared/utils/navigation';
import { amendDelivery, planDeliveryAmendment } from '@/stock/commands/amend';
import { deliver, planDelivery } from '@/stock/commands/deliver';
import { countedLotsOf } from '@/stock/records/amendment';
import type { DeliveryLine } from '@/stock/records/types';
import { Refusal } from '@/stock/refusal';
import { isBlankLot } from '@/stock/rules/lotIdentity';
import { sizedPacks } from '@/stock/rules/packs';

import { readReceiptFacts, type ReceiptFacts } from './data/receive.repository';
import { addReceiptScan, costText, withParts, type ReceiptLine } from './receiptLine';
import { viewReceipt } from './receiptView';

export const DELIVERY: FormKind<ReceiptLine, ReceiptFacts, DeliveryLine> = {
  kind: 'RECEIVE',
  amends: ['RECEIVE', 'OPENING', 'IMPORT'],
  readFacts: (sql, itemIds, { today }) => readReceiptFacts(sql, itemIds, today),
  view: viewReceipt,
  addScan: addReceiptScan,
  // Each lot of an item is a line of its own.
  lineFor: () => undefined,

  blankLine: (base, item, lines) => ({
    ...base,
    // A delivery that is being counted in boxes goes on in boxes.
    boxes: lines.at(-1)?.boxes && sizedPacks(item).length > 0 ? emptyBoxes(item) : null,
    lotNo: '',
    expiry: UNSET_EXPIRY,
    unitCost: '',
    locked: false,
    printedExpiry: null,
    memo: null,
  }),

  async linkedLine(sql, blank, item, params) {
    const lockedLotId = idParam(params.lockedLotId);
    const [lot] = await repositoryOn(sql).lots.byIds(lockedLotId === undefined ? [] : [lockedLotId]);
    if (lockedLotId !== undefined && lot?.itemId !== item.id) return null;
    const qty = idParam(params.qty);
    const line = {
      ...withParts(blank, item, lot ?? params),
      ...(qty ? typedQuantity(qty, item) : null),
      locked: lot !== undefined && item.lotTracking,
    };
    return params.source === 'SCAN' ? { ...line, scanned: line.qty } : line;
  },

  async bookedLines(sql, { record, movements, items }, lineOf) {
    const repository = repositoryOn(sql);
    const counted = await countedLotsOf(repository, record, [...items.keys()]);
    const lots = await repository.lots.byIds(movements.map((movement) => movement.lotId));
    const lotsById = new Map(lots.map((lot) => [lot.id, lot]));
    return movements.map(({ itemId, lotId, qty, unitCost, memo = null }) => {
      const { lotNo, expiry, held } = required(lotsById.get(lotId), 'lot of the line');
      // Goods that were given another lot here would escape their hold, or be in stock twice, since a counted lot keeps its figure.
      // An item whose lot tracking has since been turned off still has its goods in the lots that they came in.
      const locked = items.get(itemId)?.lotTracking ? held === 1 || counted.has(lotId) : !isBlankLot({ lotNo, expiry });
      return { ...lineOf(itemId, qty), locked, lotNo, expiry: draftOfExpiry(expiry), unitCost: costText(unitCost), memo };
    });
  },

  async readScan(sql, match, lastItem) {
    const continues = match.kind !== 'label' && match.gtin === null;
    const item = continues ? lastItem : match.item;
    if (!item) throw new Refusal('invalid-input', 'This code does not say which item it is. Scan the barcode on the case first.');
    return { ...(await fillFrom(sql, match, continues ? item.id : undefined)), item, continues };
  },

  plan: (repository, request, { amending, today }) =>
    amending === null
      ? planDelivery(repository, request, today)
      : planDeliveryAmendment(repository, { ...request, recordId: amending }, today),
  book: (ledger, request, { amending }) =>
    amending === null ? deliver(ledger, request) : amendDelivery(ledger, { ...request, recordId: amending }).then(() => amending),
};
