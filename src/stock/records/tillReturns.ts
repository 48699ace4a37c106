import { required } from '@/shared/utils/errors';
import { sumOf } from '@/shared/utils/numbers';

import type { Shipped } from '../ports/records';
import { notFound, Refusal } from '../refusal';
import type { Take } from '../rules/fefo';
import { checkQuantity, formatAmount } from '../rules/quantity';
import type { Quantity } from '../types';
import type { Draft } from './draft';
import { takeIn } from './receipts';
import type { Terms } from './shipments';

/** Returns that name no order. They go back to the lots that were last shipped of their item. */
export class LastShipped {
  private readonly byItem = new Map<number, Shipped[]>();
  private claims: [Shipped, Quantity][] = [];

  /** Each item's shipments must be added in the order of their entry. */
  add(shipped: Shipped): void {
    if (!this.byItem.get(shipped.itemId)?.push(shipped)) this.byItem.set(shipped.itemId, [shipped]);
  }

  takeBack(draft: Draft, itemId: number, qty: Quantity, line: number, { timing, source = 'MANUAL' }: Terms): Take[] | Refusal {
    const item = draft.projection.item(itemId);
    if (!item) return notFound('item');
    const checked = checkQuantity(qty, 1, item);
    if (checked instanceof Refusal) return checked;
    const open = (this.byItem.get(itemId) ?? [])
      .filter(({ day, taken, returned }) => day <= timing.day && taken > returned)
      .sort((a, b) => (a.day === b.day ? 0 : a.day < b.day ? -1 : 1));
    const available = sumOf(open, ({ taken, returned }) => taken - returned);
    if (qty > available) {
      const most = formatAmount(available, item);
      return new Refusal('too-many', `Only ${most} had been shipped and can come back.`, { available });
    }

    const takes: Take[] = [];
    const [size, claimed] = [draft.size, this.claims.length];
    for (let rest = qty; rest > 0;) {
      const shipped = required(open.pop(), 'shipment');
      const amount = Math.min(rest, shipped.taken - shipped.returned);
      const details = { type: 'SHIP', qty: amount, orderId: shipped.orderId, line, source } as const;
      const refusal = takeIn(draft, { position: draft.projection.position(shipped.lotId), details }, timing);
      if (refusal) {
        draft.cutTo(size);
        this.giveUp(claimed);
        return refusal;
      }
      shipped.returned += amount;
      this.claims.push([shipped, amount]);
      takes.push({ lotId: shipped.lotId, qty: amount });
      rest -= amount;
    }
    return takes;
  }

  /** Keeps what has been taken back so far. */
  keep(): void {
    this.claims = [];
  }

  /** Forgets what has been taken back since `keep`, but for the first `count` claims. */
  giveUp(count = 0): void {
    for (const [shipped, amount] of this.claims.splice(count)) shipped.returned -= amount;
  }
}
