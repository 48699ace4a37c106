import type { Remembered } from '@/features/import/columns/remembered';

const KEY = 'lot-tracker-layouts-1';

// A browser may deny storage to a page opened from disk. The tool then asks about the columns each time.

export function storedLayouts(): Remembered[] {
  try {
    return JSON.parse(localStorage.getItem(KEY) ?? '[]') as Remembered[];
  } catch {
    return [];
  }
}

export function storeLayout(choice: Remembered): void {
  try {
    localStorage.setItem(
      KEY,
      JSON.stringify([...storedLayouts().filter(({ headings }) => headings !== choice.headings), choice]),
    );
  } catch {}
}
