import type { Database, Sql } from '@/database/connection';
import type { Match } from '@/features/scan/lookUp';
import { required } from '@/shared/utils/errors';
import { found } from '@/stock/refusal';
import { onePiece } from '@/stock/rules/packs';
import type { Item } from '@/stock/types';
import type { ItemFacts, RecordStore, WaitingCode } from '@/store/recordDraft';

import { baseLine } from './lines';
import type { FormKind, FormLine, LineParams, Scan, Terms } from './types';

/** The ways in which a line comes into a record, and goes out of it. */
export function lineActions<Line extends FormLine, Facts extends ItemFacts>(
  database: Database,
  kind: FormKind<Line, Facts, unknown>,
  store: RecordStore<Line, Facts>,
  terms: Terms,
) {
  const now = store.getState;
  const blankLine = (item: Item) => kind.blankLine(baseLine(now().nextNumber, item), item, now().lines, terms);
  const open = (number: number) => now().change({ step: 'line', current: number, scannedQty: null });
  const asList = () => ({ many: true, step: now().step === 'scan' ? 'scan' : 'list' }) as const;

  const readFacts = async (sql: Sql, itemId: number) => found((await kind.readFacts(sql, [itemId], terms))[0], 'item');

  function openNew(line: Line) {
    now().put(line);
    now().change({ untouched: line });
    open(line.number);
  }

  /** Gives what the owner must be told, where the scan has added no quantity. */
  async function add(sql: Sql, scan: Scan): Promise<string | null> {
    const facts = await readFacts(sql, scan.item.id);
    now().learn([facts]);
    const { line, merged, qty } = kind.addScan(now(), scan, blankLine(scan.item));
    if (merged !== undefined) now().remove(merged);
    now().put(line);
    now().change({ ...asList(), current: line.number, scannedQty: qty });
    return qty === null ? `No quantity was added to ${scan.item.name}, since the code gives none. Type the line’s total.` : null;
  }

  return {
    open,
    showList: () => now().change(asList()),
    setWaiting: (change: (last: readonly WaitingCode[]) => WaitingCode[]) =>
      now().changeHeading({ waiting: change(now().heading.waiting ?? []) }),
    /** Changes a line as it stands now, which may be newer than the last render. */
    changeLine(number: number, change: (line: Line) => Line) {
      const line = now().lines.find((other) => other.number === number);
      if (line) now().put(change(line));
    },
    /** Opens a line for an item, with what a link gives of it. */
    choose: (itemId: number, params: LineParams = {}) =>
      database.read(async (sql) => {
        const facts = await readFacts(sql, itemId);
        const { item } = facts;
        now().learn([facts]);
        // The second touch of a double tap finds the line open.
        if (now().step === 'line') return;
        const earlier = kind.lineFor(now().lines, item);
        if (earlier) open(earlier.number);
        else openNew(found(await kind.linkedLine(sql, blankLine(item), item, params), 'lot'));
      }),
    /** Scans take their turns on the database's queue, so a quick hand scanner loses none. */
    async scan(sql: Sql, match: Match): Promise<string | null> {
      const { lines, current, facts } = now();
      const last = facts.get(lines.find((line) => line.number === current)?.itemId ?? 0);
      const scan = await kind.readScan(sql, match, last?.item ?? null);
      return add(sql, match.kind === 'label' ? { ...scan, qty: onePiece(scan.item) ?? undefined } : scan);
    },
    addOne: (sql: Sql, item: Item) => add(sql, { item, qty: onePiece(item) ?? undefined, continues: false }),
    /** Gives the line's item, and the way to put it back. */
    remove(number: number) {
      const line = required(
        now().lines.find((other) => other.number === number),
        'line',
      );
      const { item } = found(now().facts.get(line.itemId), 'item');
      now().remove(line.number);
      if (now().step === 'line') now().change({ step: 'list' });
      return { item, putBack: () => void (kind.lineFor(now().lines, item) ?? now().put(line)) };
    },
  };
}
