import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ScannedCode, Scanner } from '@/services/scanner/types';
import type { Tone } from '@/shared/constants/theme';
import { useStable } from '@/shared/hooks/useStable';
import { messageOf } from '@/shared/utils/errors';
import { turns } from '@/shared/utils/turns';
import { Refusal, type RefusalCode } from '@/stock/refusal';

import { awakeClock } from '../awakeClock';
import { codeWatcher } from '../watchCodes';

/** What the scanner says about a code that did not lead anywhere yet. */
export interface ScanReply {
  tone: Tone;
  message: string;
  detail?: string;
}

/** Acts on a code, which the camera saw `beside` these earlier ones. What it throws is shown, and scanning goes on. */
export type CodeAction = (code: ScannedCode, beside: readonly string[]) => Promise<ScanReply | void>;

const HEADINGS: Partial<Record<RefusalCode, string>> = {
  malformed: 'Unrecognised code',
  'check-digit': 'Unrecognised code',
  'not-found': 'Unrecognised code',
  'invalid-date': 'Invalid date',
};

function replyTo(error: unknown): ScanReply {
  const heading = error instanceof Refusal ? HEADINGS[error.code] : undefined;
  return { tone: 'danger', message: heading ?? messageOf(error), detail: heading && messageOf(error) };
}

/** Runs `action` once for each code that `scanner` sees, one at a time, and not while `paused`. */
export function useCodes(scanner: Scanner | null, paused: boolean, action: CodeAction) {
  const [clock] = useState(awakeClock);
  const [watcher] = useState(() => codeWatcher(clock.now));
  const [reply, setReply] = useState<ScanReply | null>(null);
  const [held, setHeld] = useState<ScannedCode | null>(null);
  const [inTurn] = useState(turns);
  const waiting = useRef(0);
  /** How many codes wait behind the one whose turn it is. */
  const [behind, setBehind] = useState(0);
  const latest = useStable({ action });

  /** A hand scanner does not wait for the screen, so a code that comes early takes its turn. Tells whether it was dealt with. */
  async function submit(code: ScannedCode, beside: readonly string[] = []): Promise<boolean> {
    setBehind(waiting.current);
    waiting.current++;
    setHeld(null);
    const outcome = await inTurn(() => latest.action(code, beside)).catch(replyTo);
    waiting.current--;
    setBehind(Math.max(waiting.current - 1, 0));
    setReply(outcome ?? null);
    return outcome?.tone !== 'danger';
  }

  const isFree = useEffectEvent(() => !paused && waiting.current === 0);
  const onNew = useEffectEvent((code: ScannedCode, beside: string[]) => void submit(code, beside));
  const onHeld = useEffectEvent((code: ScannedCode) => {
    if (isFree() && !reply && held?.text !== code.text) setHeld(code);
  });
  useEffect(() => (scanner ? clock.start() : undefined), [scanner, clock]);
  useEffect(() => {
    if (!scanner) return;
    return watcher.watch(scanner, {
      isFree: () => isFree(),
      onNew: (code, beside) => onNew(code, beside),
      onHeld: (code) => onHeld(code),
    });
  }, [scanner, watcher]);

  function forget() {
    setReply(null);
    setHeld(null);
  }

  return { reply, held, behind, submit, forget, onCameraReady: watcher.holdAllInSight };
}
