import { useEffect, type RefObject } from 'react';

/** A browser gives the focus to the button that was tapped, where a code would be lost and its Enter would press it again. */
export function useStrayKeys(field: RefObject<HTMLElement | null>, wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    function lead({ key, ctrlKey, metaKey }: KeyboardEvent) {
      if (!/^\S$/.test(key) || ctrlKey || metaKey || document.activeElement?.matches('input, textarea')) return;
      const topmost = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
      if (topmost.contains(field.current) && !field.current?.closest('[aria-hidden="true"]')) field.current?.focus();
    }
    addEventListener('keydown', lead, true);
    return () => removeEventListener('keydown', lead, true);
  }, [field, wanted]);
}
