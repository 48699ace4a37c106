import assert from 'node:assert/strict';

import { StorageError } from '@/database/connection';
import { readListPage } from '@/features/count/data/countList.repository';
import { readProgress } from '@/features/count/data/progress.repository';
import { localDay } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';

import { seededRandom } from '../../../tools/seededRandom';
import { faultInjector, openShop } from '../shop';
import { drawCommand, RUN } from './commands';
import { createModel } from './model';

const BROKEN_INVARIANTS = `
  SELECT 'lot is not the sum of its movements' AS fault, id FROM lots l WHERE qty <> (SELECT total(qty) FROM movements WHERE lot_id = l.id)
  UNION ALL SELECT 'item is not the sum of its lots', id FROM items i WHERE on_hand <> (SELECT total(qty) FROM lots WHERE item_id = i.id)
  UNION ALL SELECT 'two lots share an identity', min(id) FROM lots GROUP BY item_id, lot_no, expiry HAVING count(*) > 1
  UNION ALL SELECT 'stock where none may be', l.id FROM lots l JOIN items i ON i.id = l.item_id
    WHERE l.qty > 0 AND (i.archived OR (NOT i.lot_tracking AND (l.lot_no <> '' OR l.expiry IS NOT NULL)))`;

async function compare(shop, model) {
  assert.deepEqual(await shop.rows(BROKEN_INVARIANTS), []);
  assert.deepEqual(
    (await shop.rows('SELECT id, item_id, lot_no, expiry, qty, merged_into FROM lots ORDER BY id')).map(Object.values),
    model.lots.map((lot) => [lot.id, lot.itemId, lot.lotNo, lot.expiry, lot.qty, lot.mergedInto]),
  );
  const last = model.operations.at(-1);
  if (last?.proposed) {
    const stored = await shop.rows('SELECT proposed_lot_id AS id FROM movements WHERE operation_id = :id ORDER BY movements.id', {
      id: last.id,
    });
    assert.deepEqual(
      stored.map((row) => row.id),
      last.proposed,
    );
  }
  const progress = await shop.read(readProgress);
  assert.deepEqual(
    progress && { countedLots: progress.countedLots, listedLots: progress.listedLots },
    model.count && model.progress(),
  );
  if (!progress) return;
  const query = { ...progress, filter: 'all', search: '' };
  const lines = await shop.allPages((sql, after) => readListPage(sql, query, after));
  assert.equal(lines.length, progress.listedLots);
}

const outcomeOf = (running) =>
  running.then(
    () => undefined,
    (error) => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );

/** One statement that gives each table's values as one text, which is far quicker than fetching their rows. */
async function selectEverything(sql) {
  const tables = await sql.all(`
    SELECT t.name, group_concat('quote("' || c.name || '")') AS columns
    FROM sqlite_master t, pragma_table_xinfo(t.name) c WHERE t.type = 'table' GROUP BY t.name`);
  return tables.map(({ name, columns }) => `SELECT group_concat(concat_ws(',', ${columns})) FROM ${name}`).join(' UNION ALL ');
}

/** Fails the command at its first statement, then its second and so on, until it gets through. Each failure must change nothing. */
async function runThroughFaults(shop, faults, run, seen) {
  const everything = await shop.read(selectEverything);
  const before = await shop.rows(everything);
  for (let statement = 0; ; statement++) {
    faults.failAfter(statement);
    const outcome = await outcomeOf(run()).catch((error) => error);
    faults.heal();
    if (!(outcome instanceof Error)) return outcome;
    assert.ok(outcome instanceof StorageError && /storage is full/.test(outcome.message), outcome);
    assert.deepEqual(await shop.rows(everything), before);
    seen.add('failed write');
  }
}

/** One line at a time and all today, with counts that stay open while stock moves, and items that change. */
const LOTS = { createModel, drawCommand, RUN, compare, overlaps: true, faultEvery: 20 };

/** Runs random commands through the app and the model, and throws where they disagree. `seen` names each outcome that came up. */
export async function runSimulation({ seed, steps, world = LOTS, seen = new Set() }) {
  const random = seededRandom(seed);
  const faults = faultInjector();
  const shop = await openShop({ wrapDriver: faults.wrap });
  const model = world.createModel();
  for (const name of ['Olive oil', 'Tahini', 'Kimchi', 'Miso', 'Feta'])
    model.items.push({ id: await shop.stock(name), tracked: true, archived: false });

  for (let step = 0; step < steps;) {
    shop.clock.set(new Date(shop.clock.now().getTime() + 1000 + random(12 * 3_600_000)));
    model.today = localDay(shop.clock.now());
    // The model runs ahead, so several commands can be sent at once without waiting for each other.
    const batch = Array.from({ length: world.overlaps && random(4) === 0 ? 2 + random(3) : 1 }, () => {
      const [name, request] = world.drawCommand(model, random);
      return { name, request, refusal: model.rules[name](request), run: () => world.RUN[name](shop.ledger, request) };
    });
    step += batch.length;
    try {
      const untried = !batch[0].refusal && !seen.has(`${batch[0].name} after failures`);
      const faulty = batch.length === 1 && (random(world.faultEvery) === 0 || untried);
      const outcomes = faulty
        ? [await runThroughFaults(shop, faults, batch[0].run, seen)]
        : await Promise.all(batch.map(({ run }) => outcomeOf(run())));
      assert.deepEqual(
        outcomes,
        batch.map(({ refusal }) => refusal),
      );
      await world.compare(shop, model);
      if (faulty && !batch[0].refusal) seen.add(`${batch[0].name} after failures`);
    } catch (error) {
      error.message = `Seed ${seed}, step ${step}: ${JSON.stringify(batch)}\n${error.message}`;
      throw error;
    }
    for (const { name, refusal } of batch) seen.add(`${name} ${refusal ?? 'done'}`);
  }
  return { shop, seen };
}
