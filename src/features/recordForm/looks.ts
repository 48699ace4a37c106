import type { ScreenLook } from '@/shared/components/Pending';
import type { DraftKind } from '@/stock/ports/drafts';

export interface FormLook {
  screen: ScreenLook;
  route: '/receive' | '/ship';
  noun: string;
  role: 'supplier' | 'customer';
  /** The main button. */
  save: string;
  /** Starts the message that says it is stored. */
  saved: string;
}

export const FORM_LOOKS: Record<DraftKind, FormLook> = {
  RECEIVE: {
    screen: { hue: 'orange', icon: 'tray-arrow-down', title: 'Receive' },
    route: '/receive',
    noun: 'delivery',
    role: 'supplier',
    save: 'Save',
    saved: 'Received',
  },
  SHIP: {
    screen: { hue: 'emerald', icon: 'tray-arrow-up', title: 'Ship' },
    route: '/ship',
    noun: 'order',
    role: 'customer',
    save: 'Confirm',
    saved: 'Shipped',
  },
};
