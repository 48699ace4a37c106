import { tell } from '@/shared/components/dialog';

/** A page cannot open the browser's settings, so this says where they are. */
export function openSystemSettings(): Promise<void> {
  return tell('Site settings', 'Open the site settings beside the address bar and allow it there. Then reload this page.');
}
