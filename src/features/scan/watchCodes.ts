import { CODE_AWAY_MS } from '@/config/scan';
import type { ScannedCode, Scanner } from '@/services/scanner/types';

interface CodeHandlers {
  /** False while the last code is still being dealt with. A code that is seen meanwhile waits its turn. */
  isFree(): boolean;
  /** `beside` has the texts of the codes that have acted and are still in sight. */
  onNew(code: ScannedCode, beside: string[]): void;
  /** A code that will not act by itself is in sight. Of several, this is the one that acted last. */
  onHeld(code: ScannedCode): void;
}

/** Turns a code that many frames see into one action. It lasts across the camera's stops and starts. */
export function codeWatcher(now: () => number) {
  const inSight = new Map<string, { seenAt: number; held: boolean }>();
  let latest: string | undefined;

  /** Coming back from a receipt with the same box still in view must not open another, by any of the box's codes. */
  function holdAllInSight(): void {
    for (const text of inSight.keys()) inSight.set(text, { seenAt: now(), held: true });
  }

  /** Gives the way to stop. */
  function watch(scanner: Scanner, handlers: CodeHandlers): () => void {
    holdAllInSight();
    return scanner.onCode((code) => {
      for (const [text, { seenAt }] of inSight) if (now() - seenAt >= CODE_AWAY_MS) inSight.delete(text);
      const held = inSight.get(code.text)?.held ?? false;
      const acts = !held && handlers.isFree();
      inSight.set(code.text, { seenAt: now(), held: held || acts });
      if (acts) {
        latest = code.text;
        const beside = [...inSight].filter(([text, other]) => other.held && text !== code.text).map(([text]) => text);
        handlers.onNew(code, beside);
      } else if (held && (code.text === latest || !inSight.has(latest ?? ''))) {
        handlers.onHeld(code);
      }
    });
  }

  return { watch, holdAllInSight };
}
