import { CODE_AWAY_MS } from '@/config/scan';
import type { ScannedCode, Scanner } from '@/services/scanner/types';

interface CodeHandlers {
  /** False while the last code is still being dealt with. A code that is seen meanwhile waits its turn. */
  isFree(): boolean;
  onNew(code: ScannedCode): void;
  /** A code that has acted is still in sight. */
  onHeld(code: ScannedCode): void;
}

/** Turns a code that many frames see into one action. It lasts across the camera's stops and starts. */
export function codeWatcher(now: () => number) {
  const lastSeen = new Map<string, number>();
  let latest: string | undefined;

  /** Coming back from a receipt with the same box still in view must not open another. */
  function holdLatest(): void {
    if (latest !== undefined) lastSeen.set(latest, now());
  }

  /** Gives the way to stop. */
  function watch(scanner: Scanner, handlers: CodeHandlers): () => void {
    holdLatest();
    return scanner.onCode((code) => {
      for (const [text, time] of lastSeen) if (now() - time >= CODE_AWAY_MS) lastSeen.delete(text);
      const held = lastSeen.has(code.text);
      if (!held && !handlers.isFree()) return;
      lastSeen.set(code.text, now());
      if (held) return handlers.onHeld(code);
      latest = code.text;
      handlers.onNew(code);
    });
  }

  return { watch, holdLatest };
}
