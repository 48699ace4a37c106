import { messageOf } from '@/shared/utils/errors';
import { signal } from '@/shared/utils/signal';
import type { TypedFigure } from '@/stock/commands/countEntry';
import type { PlacedLine } from '@/stock/rules/count';
import { identityKey, lotName } from '@/stock/rules/lotIdentity';

export type FigureQueue = ReturnType<typeof figureQueue>;

/** Keys that come this soon after a write share the next one. A write for every key would leave a slow phone no time to draw. */
const REST_MS = 250;

/**
 * Stores what is typed in one place. One write is under way at a time, and the next takes the latest text of every lot that is
 * waiting, so saving is never more than two writes behind and a read waits for at most one. Rows subscribe to it one by one, so a
 * key or a write draws no other row.
 */
export function figureQueue(save: (typed: readonly TypedFigure[]) => Promise<PlacedLine[]>) {
  const waiting = new Map<string, TypedFigure>();
  /** Lines that have changed since their page was read. */
  const changed = new Map<string, PlacedLine>();
  const changes = signal<void>();
  let failure: string | null = null;
  let saving: Promise<boolean> | null = null;
  let resting: ReturnType<typeof setTimeout> | undefined;

  function show(lines: readonly PlacedLine[]): void {
    for (const line of lines) changed.set(identityKey(line), line);
    changes.send();
  }

  async function saveWaiting(): Promise<boolean> {
    const batch = [...waiting];
    try {
      const lines = await save(batch.map(([, typed]) => typed));
      for (const [key, typed] of batch) if (waiting.get(key) === typed) waiting.delete(key);
      failure = null;
      show(lines);
      resting = setTimeout(write, REST_MS);
    } catch (error) {
      const lots = [...waiting.values()].map(({ lot }) => lotName(lot));
      const what = lots.length === 1 ? `The figure for ${lots.join()} was` : `The figures for ${lots.length} lots were`;
      failure = `${what} not saved. ${messageOf(error)}`;
      changes.send();
    }
    saving = null;
    return failure === null;
  }

  /** Starts a write, unless one is under way or nothing is waiting. */
  function write(): void {
    clearTimeout(resting);
    resting = undefined;
    if (waiting.size > 0) saving ??= saveWaiting();
  }

  /** Stores all that is waiting at once, and tells whether that worked. What fails stays waiting. */
  async function flush(): Promise<boolean> {
    while (waiting.size > 0) {
      write();
      if (!(await saving)) return false;
    }
    return true;
  }

  return {
    subscribe: changes.listen,
    flush,
    show,
    type(lot: TypedFigure['lot'], text: string): void {
      waiting.set(identityKey(lot), { lot, text });
      changes.send();
      if (resting === undefined) write();
    },
    /** Takes a page as it comes from the database, which is newer than any line stored before it. */
    noteRead: (lines: readonly PlacedLine[]) => show(lines.filter((line) => changed.has(identityKey(line)))),
    waitingText: (key: string) => waiting.get(key)?.text,
    storedLine: (key: string) => changed.get(key),
    isUnsaved: (key: string) => failure !== null && waiting.has(key),
    failure: () => failure,
  };
}
