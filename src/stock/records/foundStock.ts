import { required } from '@/shared/utils/errors';

import type { Transaction } from '../ports';
import { postAll, postingAt, type Posting } from '../posting';
import { onLine, type Refusal } from '../refusal';
import type { Take } from '../rules/fefo';
import type { Timing } from '../rules/lateEntry';
import { identityKey } from '../rules/lotIdentity';
import type { Lot, Quantity } from '../types';
import { Draft } from './draft';
import { canGive } from './position';
import type { Projection } from './projection';
import { draftReceipts, identitiesOf } from './receipts';
import type { DeliveryLine, OrderLine } from './types';

/** Stock that the owner found while making up an order. */
export interface FoundStock {
  draft: Draft;
  /** By the order's lines. */
  refusals: (Refusal | null)[];
  /** What each lot holds with it. */
  figures: { lot: Lot; counted: Quantity; found: Quantity }[];
}

export const foundOn = ({ itemId, found = [] }: OrderLine): DeliveryLine[] => found.map((lot) => ({ ...lot, itemId }));

/** How a line's `takes` name one of its `found` lots, by its place in that list, where the form knows of no id for it. */
export const foundLotId = (index: number): number => -1 - index;

/** A line's takes, with the ids that its found lots have in the projection. */
export function takesOf(projection: Projection, line: OrderLine, { day }: Timing): Take[] | undefined {
  const identities = identitiesOf(foundOn(line));
  return line.takes?.map((take) => {
    const found = identities.find((_, index) => foundLotId(index) === take.lotId);
    return found ? { ...take, lotId: projection.positionFor(found, day).lot.id } : take;
  });
}

export function draftFound(projection: Projection, lines: readonly OrderLine[], timing: Timing): FoundStock {
  const draft = new Draft(projection);
  const refusals = lines.map((line, index) => {
    const planned = draftReceipts(draft, foundOn(line), timing, { type: 'ADJUST', source: 'COUNT' });
    return onLine(index, planned.find((each) => each.refusal)?.refusal ?? null);
  });
  const figures = new Map<string, FoundStock['figures'][number]>();
  for (const { lot, qty } of draft.own()) {
    const position = projection.positionFor(lot, timing.day);
    const found = qty + (figures.get(identityKey(lot))?.found ?? 0);
    figures.set(identityKey(lot), { lot: position.lot, found, counted: Math.max(found, canGive(position, timing)) });
  }
  return { draft, refusals, figures: [...figures.values()] };
}

/** Posts an order or its amendment, after a count of any stock that was found for it. Gives the former's id. */
export async function postWithFound(
  tx: Transaction,
  { draft, figures }: FoundStock,
  { day }: Timing,
  postingFor: (ownId: number) => Posting,
): Promise<number> {
  const count: Posting[] = figures.length > 0 ? [{ draft: { kind: 'COUNT', day }, entries: draft.entries(postingAt(0)) }] : [];
  const posting = postingFor(postingAt(count.length));
  const ids = await postAll(tx, [...count, posting]);
  const id = required(ids.at(-1), 'new operation');
  if (figures.length > 0) {
    const stored = new Map((await tx.lots.byIdentities(figures.map(({ lot }) => lot))).map((lot) => [identityKey(lot), lot.id]));
    const lots = figures.map(({ lot, counted, found }) => {
      return {
        itemId: lot.itemId,
        lotId: required(stored.get(identityKey(lot)), 'found lot'),
        bookQty: counted - found,
        counted,
      };
    });
    const orderId = posting.draft.parentId ?? id;
    await tx.counts.addSpotCount({ operationId: required(ids[0], 'count'), orderId, uuid: tx.newId(), at: tx.now, day, lots });
  }
  return id;
}
