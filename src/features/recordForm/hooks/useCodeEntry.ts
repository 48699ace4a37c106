import { useRef, useState } from 'react';

import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { hasItemMatch } from '@/features/items/data/items.repository';
import { readCode } from '@/features/scan/codes/readCode';
import type { ScanReply } from '@/features/scan/hooks/useCodes';
import { isUnclaimed, lookUp, type Match, type UnclaimedMatch } from '@/features/scan/lookUp';
import { useLedger } from '@/providers/LedgerProvider';
import type { ScannedCode } from '@/services/scanner/types';
import { useQuietAction } from '@/shared/hooks/useAction';
import type { Day } from '@/shared/utils/day';
import { messageOf } from '@/shared/utils/errors';
import { cleanLine } from '@/shared/utils/text';
import { Refusal } from '@/stock/refusal';
import type { Heading } from '@/store/recordDraft';

import type { lineActions } from '../lineActions';

type Actions = Pick<ReturnType<typeof lineActions>, 'scan' | 'addOne' | 'showList' | 'setWaiting'>;

/** Takes codes into a list, from the camera or from the search field, which is where a hand scanner types. */
export function useCodeEntry({ scan, addOne, showList, setWaiting }: Actions, { waiting = [] }: Heading, today: Day) {
  const { database } = useLedger();
  // Faults and waiting codes pile up, since a hand scanner goes on without a look at the screen. A sheet would take its keys.
  const [faults, setFaults] = useState<string[]>([]);
  const [unknown, setUnknown] = useState<UnclaimedMatch | null>(null);
  /** The barcode that the last code waits for. */
  const awaited = useRef<string | null>(null);
  const report = (text: string) => (error: unknown) => setFaults((last) => [...last, `${text}: ${messageOf(error)}`]);

  /** Tells whether a typed code has to wait. A label's second symbol waits with its first, or it would go to another item's line. */
  function setAside(text: string, match: Match): boolean {
    const continues = match.kind !== 'label' && match.gtin === null;
    const gtin = (awaited.current = isUnclaimed(match) ? match.gtin : continues ? awaited.current : null);
    if (gtin === null) return false;
    setWaiting((last) => [...last, { text, gtin }]);
    showList();
    return true;
  }

  /** Text that is no code is a search, unless it has a digit and finds nothing: that is a code which could not be read. */
  async function isSearch(sql: Sql, code: ScannedCode): Promise<boolean> {
    const reading = readCode(code, today);
    if (!(reading instanceof Refusal && reading.code === 'malformed')) return false;
    return !/\d/.test(code.text) || hasItemMatch(sql, { filter: 'active', search: code.text });
  }

  async function takeTyped(sql: Sql, text: string, forItem = false): Promise<void> {
    const match = await lookUp(sql, { type: 'typed', text }, today, forItem);
    const remark = !setAside(text, match) && (await scan(sql, match));
    if (remark) report(text)(remark);
  }

  /** Tells whether the text was a SKU or a code. */
  const enter = (text: string) =>
    database.read(async (sql) => {
      const [item] = await repositoryOn(sql).items.activeByCodes([cleanLine(text)], []);
      if (!item && (await isSearch(sql, { type: 'typed', text }))) return false;
      if (item) awaited.current = null;
      const remark = await (item ? addOne(sql, item) : takeTyped(sql, text)).catch(messageOf);
      if (remark) report(text)(remark);
      return true;
    });

  /** Looks again at the first code that waits, and hands `work` what it names now, with the way to take all of its barcode. */
  async function withFirst<T>(work: (match: Match, takeAll: () => Promise<void>) => Promise<T> | T): Promise<T | undefined> {
    const [first] = waiting;
    if (!first) return undefined;
    const own = waiting.filter(({ gtin }) => gtin === first.gtin);
    return database.read(async (sql) =>
      work(await lookUp(sql, { type: 'typed', text: first.text }, today), async () => {
        setWaiting((last) => last.filter((code) => !own.includes(code)));
        for (const { text } of own) await takeTyped(sql, text, true).catch(report(text));
      }),
    );
  }

  /** Takes the codes of the first barcode that waits, or asks for its item. */
  const { run: addWaiting } = useQuietAction(async () => {
    setUnknown(null);
    await withFirst((match, takeAll) => (isUnclaimed(match) ? setUnknown(match) : takeAll())).catch(report('New barcode'));
  });

  return {
    async take(match: Match): Promise<ScanReply | void> {
      awaited.current = null;
      const message = await database.read((sql) => scan(sql, match));
      if (message) return { tone: 'warning', message };
    },
    enter,
    faults,
    clearFaults: () => setFaults([]),
    setAside,
    waiting,
    addWaiting,
    /** Leaves out the codes of the first barcode that waits, which is the one that the screen names. */
    dropWaiting() {
      const dropped = waiting[0]?.gtin;
      if (awaited.current === dropped) awaited.current = null;
      setWaiting((last) => last.filter(({ gtin }) => gtin !== dropped));
    },
    /** The barcode whose item is being asked for. */
    unknown,
    closeUnknown: () => setUnknown(null),
    /** Tells whether a new item was made for the first barcode that waits, whose codes are then taken. */
    addWaitingOf: (itemId: number) => withFirst((match, takeAll) => match.item?.id === itemId && takeAll().then(() => true)),
  };
}
