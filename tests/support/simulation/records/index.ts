import assert from 'node:assert/strict';

import { repositoryOn } from '@/database/repository';
import { traceLot } from '@/stock/commands/trace';

import { drawCommand, RUN } from './commands';
import { createModel } from './model';
import { replay } from './timeline';

/** Sums `qty` by a key, and leaves out what comes to nothing. */
function sums(rows, keyOf) {
  const totals = {};
  for (const row of rows) totals[keyOf(row)] = (totals[keyOf(row)] ?? 0) + row.qty;
  return Object.fromEntries(Object.entries(totals).filter(([, qty]) => qty !== 0));
}

async function compareTrace(shop, model, lot, qtyOf) {
  const covered = new Set(
    lot.lotNo
      ? model.lots.filter((each) => each.itemId === lot.itemId && each.lotNo.toLowerCase() === lot.lotNo.toLowerCase())
      : [lot],
  );
  for (const each of covered)
    for (const other of model.lots) if (other.mergedInto === each || each.mergedInto === other) covered.add(other);
  const moves = model
    .standing()
    .flatMap((record) => record.moves.map((move) => ({ ...move, party: (move.order ?? record).party?.name ?? null })));
  const byParty = (chosen, sign) =>
    sums(
      moves.filter((move) => covered.has(move.lot) && chosen(move)).map((move) => ({ ...move, qty: sign * move.qty })),
      (move) => move.party,
    );
  const trace = await shop.read((sql) => traceLot(repositoryOn(sql), lot.id));
  const [from, to, lost] = [trace.from, trace.to, trace.losses].map((rows) => rows.reduce((sum, { qty }) => sum + qty, 0));
  assert.deepEqual(
    sums(trace.from, (row) => row.party),
    byParty((move) => 'unitCost' in move, 1),
  );
  assert.deepEqual(
    sums(trace.to, (row) => row.party),
    byParty((move) => move.flow === 'OUT', -1),
  );
  assert.equal(
    trace.left,
    [...covered].reduce((sum, each) => sum + qtyOf(each), 0),
  );
  assert.equal(from - to - lost, trace.left);
}

async function compare(shop, model) {
  const { qtyOf, changes } = replay(model.operations);
  assert.deepEqual(
    (await shop.rows('SELECT id, lot_no, expiry, qty, received_on, merged_into, id IN held_lots FROM lots ORDER BY id')).map(
      Object.values,
    ),
    model.lots.map((lot) => [
      lot.id,
      lot.lotNo,
      lot.expiry,
      qtyOf(lot),
      lot.receivedOn,
      lot.mergedInto?.id ?? null,
      Number(model.isHeld(lot)),
    ]),
  );
  // Every lot's every figure on every day. It must not matter to a report whether it leaves out reversed movements.
  const expected = sums(changes, ({ lot, day, flow }) => `${lot.id} ${day} ${flow}`);
  for (const table of ['standing_movements', 'movements']) {
    const stored = await shop.rows(`SELECT lot_id || ' ' || day || ' ' || flow AS key, sum(qty) AS qty FROM ${table} GROUP BY 1`);
    assert.deepEqual(
      sums(stored, (row) => row.key),
      expected,
    );
  }
  const costs = await shop.rows(
    "SELECT record_id || ' ' || ifnull(unit_cost * 100, 'none') AS key, qty FROM standing_movements WHERE type = 'RECEIVE'",
  );
  const receipts = model
    .standing()
    .flatMap(({ id, moves }) => moves.filter((move) => 'unitCost' in move).map((move) => ({ ...move, id })));
  assert.deepEqual(
    sums(costs, (row) => row.key),
    sums(receipts, ({ id, unitCost }) => `${id} ${unitCost === null ? 'none' : (unitCost * 100).toFixed(1)}`),
  );
  if (model.lots.length > 0) await compareTrace(shop, model, model.lots[model.operations.length % model.lots.length], qtyOf);
}

/** Deliveries and orders on any recent day, with amendments, returns, imports, holds and parties, among counts and merges. */
export const RECORDS = { createModel, drawCommand, RUN, compare, overlaps: false, faultEvery: 50 };
