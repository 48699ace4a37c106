import { DialogHost } from './dialog';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A panel over the screen, shown for as long as it is mounted. */
export function Sheet({ children, ...frame }: SheetProps) {
  return (
    <SheetFrame {...frame}>
      {children}
      <DialogHost />
    </SheetFrame>
  );
}
