import { MAX_PLACE_NAME_LENGTH, MAX_PLACES } from '@/config/limits';
import { cleanLine, foldText } from '@/shared/utils/text';

import type { Ledger } from '../ports';
import { found, Refusal } from '../refusal';

/** Adds a place, or with an `id` renames one. */
export function savePlace(ledger: Ledger, place: { id?: number; name: string }): Promise<void> {
  return ledger.transact(async ({ counts }) => {
    const name = cleanLine(place.name);
    const others = (await counts.places()).filter(({ id }) => id !== place.id);
    if (name === '') throw new Refusal('invalid-input', 'Give the place a name.');
    if (name.length > MAX_PLACE_NAME_LENGTH) {
      throw new Refusal('invalid-input', `A place’s name can have at most ${MAX_PLACE_NAME_LENGTH} characters.`);
    }
    const twin = others.find((other) => foldText(other.name) === foldText(name));
    if (twin) throw new Refusal('duplicate', `There is already a place called ${twin.name}.`);
    if (others.length >= MAX_PLACES) throw new Refusal('invalid-input', `There can be at most ${MAX_PLACES} places.`);
    await (place.id === undefined ? counts.addPlace(name) : counts.renamePlace({ id: place.id, name }));
  });
}

/** Past counts go on naming the place. */
export function removePlace(ledger: Ledger, id: number): Promise<void> {
  return ledger.transact(async ({ counts }) => {
    const places = await counts.places();
    const { name } = found(
      places.find((place) => place.id === id),
      'entry',
    );
    const other = places.find((place) => place.id !== id);
    if (!other) throw new Refusal('invalid-input', 'A count needs at least one place.');
    if (await counts.hasEntriesIn(id)) {
      throw new Refusal('has-stock', `The open count has figures in ${name}. Clear them, or apply the count first.`);
    }
    await counts.retirePlace(id);
    const count = await counts.open();
    if (count?.placeId === id) await counts.setOptions({ ...count, placeId: other.id });
  });
}
