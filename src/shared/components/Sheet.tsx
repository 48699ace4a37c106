import { DialogHost } from './dialog';
import { SheetFrame, SheetWindow, type SheetProps } from './SheetFrame';

/** A panel over the screen, shown for as long as it is mounted. One that holds a list must not be mounted inside another list. */
export function Sheet(sheet: SheetProps) {
  return (
    <SheetWindow title={sheet.title} onClose={sheet.onClose}>
      <SheetFrame {...sheet} />
      <DialogHost />
    </SheetWindow>
  );
}
