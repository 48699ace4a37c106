import { addToDay } from '@/shared/utils/day';
import { amendDelivery, amendOrder } from '@/stock/commands/amend';
import { postBatch } from '@/stock/commands/batch';
import { deliver } from '@/stock/commands/deliver';
import { hold, release } from '@/stock/commands/holds';
import { order } from '@/stock/commands/order';
import { editRecord, mergeParties, saveParty } from '@/stock/commands/parties';
import { returnGoods } from '@/stock/commands/returnGoods';
import { writeOff } from '@/stock/commands/writeOff';
import { repositoryOn } from '@/database/repository';

import { RUN as ON_LOTS } from '../commands';

export const RUN = {
  ...ON_LOTS,
  deliver,
  order,
  amendDelivery,
  amendOrder,
  returnGoods,
  writeOff,
  hold,
  release,
  saveParty,
  importRecords: (ledger, batch) => ledger.transact((tx) => postBatch(tx, { ...batch, source: 'IMPORT' })),
  editRecord: (ledger, { recordId, ...details }) => editRecord(ledger, recordId, details),
  async mergeParties(ledger, names) {
    const [from, into] = await ledger.database.read((sql) => repositoryOn(sql).parties.byNames(names));
    return mergeParties(ledger, from.id, into.id);
  },
};

const EXPIRIES = [null, '2027-03-20', '2027-04-15', '2027-04-15', '2027-09-30'];

/** Draws the next command. Days, items and lots are few, so that records keep meeting counts, merges and each other. */
export function drawCommand(model, random) {
  if (model.next.length > 0) return model.next.shift();
  const pick = (things) => things[random(things.length)];
  const some = (most, draw) => Array.from({ length: 1 + random(most) }, draw);
  const anyItem = () => pick(model.items.slice(0, 2)).id;
  const anyIdentity = () => ({ lotNo: pick(['', 'A1', 'a1', 'B2']), expiry: pick(EXPIRIES) });
  const pastDay = () => addToDay(model.today, -random(5));
  const heading = () => ({
    day: random(2) ? model.today : random(25) ? pastDay() : addToDay(model.today, 1),
    party: pick([null, 'Mill', 'MILL', 'Deli', 'Market']),
    counted: pick([undefined, 'before', 'after', 'after']),
  });
  const leeway = () => ({ includeExpired: random(3) === 0, includeShort: random(3) === 0 });
  const receipt = (identity = { itemId: anyItem(), ...anyIdentity() }) =>
    // Goods that open a merged lot again are left to the simulation of lots.
    model.lotAt(identity)?.mergedInto ? receipt() : { ...identity, qty: 1 + random(30), unitCost: pick([null, 0, 1.5, 4.25]) };
  const sale = () => ({ itemId: anyItem(), qty: 1 + random(20) });
  const recent = (...kinds) => pick(model.operations.filter((each) => kinds.includes(each.kind)).slice(-8));
  const amending = ({ id }) => ({
    recordId: id,
    day: random(3) ? undefined : heading().day,
    counted: random(2) ? undefined : heading().counted,
  });
  const changed = (qty) => Math.max(1, qty + pick([0, 0, -1 - random(20), 1 + random(8)]));
  const lot = pick(model.lots.filter((each) => !each.mergedInto));
  const identity = lot && { itemId: lot.itemId, lotNo: lot.lotNo, expiry: lot.expiry };
  // The owner is not asked how a record of the same day stands to a merge, so the model keeps counts and merges on different days.
  const noneToday = (part) => !model.operations.some((each) => each[part] && each.day === model.today);

  const draws = {
    deliver: [14, () => ({ ...heading(), lines: some(3, () => receipt()) })],
    order: [
      18,
      (qty = 1 + random(10)) => {
        if (lot && random(5) === 0)
          return { ...heading(), ...leeway(), lines: [{ itemId: lot.itemId, qty, takes: [{ lotId: lot.id, qty }] }] };
        if (lot && random(8) === 0 && noneToday('merge'))
          return { lines: [{ itemId: lot.itemId, qty, found: [{ ...identity, qty: 3 }] }] };
        return { ...heading(), ...leeway(), lines: some(3, sale) };
      },
    ],
    amendDelivery: [
      10,
      (record = recent('RECEIVE')) => {
        const kept = record?.moves.filter(() => random(6) > 0) ?? [];
        const lines = kept.map(({ lot: { itemId, lotNo, expiry }, qty, unitCost }) => {
          return { itemId, lotNo, expiry, qty: changed(qty), unitCost: random(5) ? unitCost : 2 };
        });
        return record && { ...amending(record), lines: random(4) ? lines : [...lines, receipt()] };
      },
    ],
    amendOrder: [
      10,
      (record = recent('SHIP')) => {
        const had = (itemId) => -record.moves.reduce((sum, move) => sum + (move.lot.itemId === itemId ? move.qty : 0), 0);
        const itemIds = model.items.slice(0, 2).flatMap(({ id }) => (record && random(6) > (had(id) ? 0 : 4) ? id : []));
        return (
          record && { ...amending(record), ...leeway(), lines: itemIds.map((itemId) => ({ itemId, qty: changed(had(itemId)) })) }
        );
      },
    ],
    returnGoods: [
      7,
      (record = recent('SHIP'), move = pick(record?.moves ?? [])) =>
        move && { orderId: record.id, lines: [{ lotId: move.lot.id, qty: 1 + random(1 - move.qty), bin: random(3) === 0 }] },
    ],
    importRecords: [
      6,
      (kind = pick(['SHIP', 'SHIP', 'SHIP', 'RECEIVE', 'OPENING'])) => {
        const line = () => (kind !== 'SHIP' ? receipt() : { ...sale(), qty: (1 + random(8)) * pick([1, 1, -1]) });
        const record = () => ({ kind, day: pastDay(), party: heading().party, partial: random(2) === 0, lines: some(3, line) });
        return { counted: heading().counted, records: some(4, record) };
      },
    ],
    undo: [
      10,
      (record = recent('RECEIVE', 'SHIP', 'RETURN', 'WRITE_OFF', 'COUNT', 'MERGE', 'IMPORT')) =>
        // Whether a later count settles an entry can depend on the app's adjustments, of which the model knows nothing.
        record && (record.undone || model.isSettled(record.id) || model.fixedAfter(record.id).length === 0) && record.id,
    ],
    startCount: [
      7,
      () => {
        if (!lot || !noneToday('merge')) return null;
        model.next.push(
          ['count', { ...identity, counted: Math.max(0, model.qtyOf(lot) + pick([0, -2, -9, 3])) }],
          ['applyCount'],
        );
        return { scope: null };
      },
    ],
    correct: [
      3,
      (to = anyIdentity(), other = lot && model.lotAt({ ...lot, ...to })) =>
        lot && other !== lot && !other?.mergedInto && noneToday('figure') && { lotId: lot.id, to },
    ],
    writeOff: [3, () => lot && { lotId: lot.id, qty: 1 + random(5), reason: pick(['DAMAGED', 'DAMAGED', 'RETURNED', 'RECALL']) }],
    hold: [1, () => pick(model.lots)?.id],
    release: [4, () => pick(model.lots.filter(model.isHeld))?.id],
    saveParty: [1, () => ({ name: pick(['Market', 'deli']), minDays: pick([null, 10, 30]) })],
    mergeParties: [1, (names = [...model.parties.keys()]) => names.length > 2 && [names.pop(), pick(names)]],
    editRecord: [
      2,
      (record = recent('RECEIVE', 'SHIP')) => record && { recordId: record.id, party: heading().party, note: `${random(3)}` },
    ],
  };
  const name = pick(Object.entries(draws).flatMap(([each, [weight]]) => Array(weight).fill(each)));
  const request = draws[name][1]();
  return request ? [name, request] : drawCommand(model, random);
}
