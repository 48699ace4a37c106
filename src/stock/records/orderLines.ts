import type { StockRepository } from '../ports';
import { earliestExpiry } from '../rules/fefo';
import type { Quantity } from '../types';
import type { Draft } from './draft';
import { draftFound, foundOn } from './foundStock';
import type { Heading } from './heading';
import type { Scope } from './projection';
import { identitiesOf } from './receipts';
import { draftShipment, type Terms } from './shipments';
import type { OrderLine, OrderRequest } from './types';

export function scopeOfOrder(lines: readonly OrderLine[]) {
  return { takenFrom: lines.map((line) => line.itemId), identities: identitiesOf(lines.flatMap(foundOn)), withHolds: true };
}

/** The part of a scope with which only the lots that were chosen, and those that FEFO reaches, are read. */
export function onlyNeeded(lines: readonly OrderLine[], { timing, goodUntil }: Terms): Pick<Scope, 'lots' | 'enough'> {
  const wanted = new Map<number, Quantity>();
  for (const { itemId, qty } of lines) wanted.set(itemId, (wanted.get(itemId) ?? 0) + qty);
  const lots = lines.flatMap(({ itemId, takes = [], fixed = [], picks = [] }) =>
    [...takes, ...fixed, ...picks].map(({ lotId }) => ({ itemId, lotId })),
  );
  return { lots, enough: { wanted, goodOn: goodUntil ?? timing.day } };
}

export async function termsOf(repository: StockRepository, request: OrderRequest, { details, timing }: Heading): Promise<Terms> {
  const [party] = await repository.parties.byNames(details.party === null ? [] : [details.party]);
  const { includeExpired, includeShort, source } = request;
  return { timing, includeExpired, includeShort, source, goodUntil: earliestExpiry(timing.day, party?.minDays) };
}

/** Puts found stock on the shelf, and then takes each line's goods into the draft. */
export function draftOrderLines(draft: Draft, given: readonly OrderLine[], terms: Terms) {
  const found = draftFound(draft.projection, given, terms.timing);
  const lines = given.map((line, index) => {
    const planned = draftShipment(draft, line, index, terms);
    return { ...planned, refusal: found.refusals[index] ?? planned.refusal };
  });
  return { lines, found };
}
