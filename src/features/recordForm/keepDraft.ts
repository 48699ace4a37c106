import { discardDraft, storeDraft } from '@/stock/commands/drafts';
import type { Ledger } from '@/stock/ports';
import type { DraftKind, DraftLine } from '@/stock/ports/drafts';
import { hasWork, type Heading, type ItemFacts, type RecordDraft } from '@/store/recordDraft';

type Draft = RecordDraft<DraftLine, ItemFacts>;

export interface DraftKeeper {
  /** Stores what has changed. One write runs at a time, and takes all that has changed since the last. */
  keep(): Promise<void>;
  /** Stores the rest, and lets other screens know of it. Nothing is stored after this. */
  close(): Promise<void>;
  discard(): Promise<void>;
  /** The record has been booked, which removed its draft. */
  forget(): void;
}

/** Keeps the stored copy of a draft up with the form. `resumed` says that there is one already. */
export function draftKeeper(ledger: Ledger, kind: DraftKind, draft: () => Draft, resumed: boolean): DraftKeeper {
  const { key } = draft();
  let stored: { heading: Heading; lines: readonly DraftLine[] } | null = resumed ? draft() : null;
  let writing: Promise<void> | null = null;
  let ended = false;

  async function write(quiet: boolean) {
    const { heading, lines } = draft();
    const before = new Map(stored?.lines.map((line) => [line.number, line]));
    const changed = lines.filter((line) => before.get(line.number) !== line);
    for (const line of lines) before.delete(line.number);
    await storeDraft(ledger, { key, kind, heading, lines: changed, removed: [...before.keys()] }, { quiet });
    stored = { heading, lines };
  }

  const isBehind = (now: Draft) => (stored ? stored.heading !== now.heading || stored.lines !== now.lines : hasWork(now));

  async function catchUp() {
    while (!ended && isBehind(draft())) await write(true);
  }

  async function end(last: () => Promise<void>) {
    if (ended) return;
    ended = true;
    await writing?.catch(() => undefined);
    await last().catch((error) => {
      ended = false;
      throw error;
    });
  }

  const remove = async () => void (stored && (await discardDraft(ledger, key)));

  return {
    keep: () => (ended || !isBehind(draft()) ? Promise.resolve() : (writing ??= catchUp().finally(() => (writing = null)))),
    close: () => end(() => (hasWork(draft()) ? write(false) : remove())),
    discard: () => end(remove),
    forget: () => void (ended = true),
  };
}
