import { toCanvas } from 'qrcode';

import { byId } from './dom';

/** Long enough for a phone to focus on a code and read it. */
const SHOWN_MS = 1500;

/** Shows the codes in turn, over and over, until the dialog is closed. Stepping by hand stops the turning. */
export function showCodes(texts: readonly string[]): void {
  const dialog = byId<HTMLDialogElement>('codes');
  const turning = byId<HTMLInputElement>('turning');
  let index = 0;

  function step(by: number): void {
    index = (index + by + texts.length) % texts.length;
    const canvas = byId<HTMLCanvasElement>('code');
    void toCanvas(canvas, texts[index] ?? '', { errorCorrectionLevel: 'L', scale: 6 });
    canvas.removeAttribute('style');
    byId('part').textContent = `Code ${index + 1} of ${texts.length}`;
  }
  const byHand = (by: number) => () => {
    turning.checked = false;
    step(by);
  };

  const timer = setInterval(() => turning.checked && step(1), SHOWN_MS);
  dialog.onclose = () => clearInterval(timer);
  byId('previous').onclick = byHand(-1);
  byId('next').onclick = byHand(1);
  byId('stepper').hidden = texts.length === 1;
  turning.checked = texts.length > 1;
  step(0);
  dialog.showModal();
}
