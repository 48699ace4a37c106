import { addToDay, startOfDay } from '@/shared/utils/day';

import type { Period } from '../periods';

/**
 * Local days seldom start on the UTC hour or month by which movements are summed. So all that moved from an instant on is read as
 * the sums from the nearest `bucket` on, with the movements from `start` to just before `stop` added (1) or taken away (−1).
 */
export interface Cut {
  bucket: string;
  start: string;
  stop: string;
  sign: 1 | -1;
}

const BUCKETS = {
  hour: { keyLength: 13, nth: (at: Date, n: number) => new Date(at).setUTCHours(at.getUTCHours() + n, 0, 0, 0) },
  month: { keyLength: 7, nth: (at: Date, n: number) => Date.UTC(at.getUTCFullYear(), at.getUTCMonth() + n) },
};

function cutAt(at: Date, size: keyof typeof BUCKETS): Cut {
  const { keyLength, nth } = BUCKETS[size];
  const [earlier, later] = [nth(at, 0), nth(at, 1)];
  const sign = later - at.getTime() < at.getTime() - earlier ? 1 : -1;
  const [instant, boundary] = [at.toISOString(), new Date(sign > 0 ? later : earlier).toISOString()];
  return {
    bucket: boundary.slice(0, keyLength),
    sign,
    start: sign > 0 ? instant : boundary,
    stop: sign > 0 ? boundary : instant,
  };
}

/** The instant at which a period starts, and the first one after it. */
export const boundsOf = ({ from, to }: Period) => [startOfDay(from), startOfDay(addToDay(to, 1))] as const;

export function cutsOf(period: Period, size: keyof typeof BUCKETS): [Cut, Cut] {
  const [start, stop] = boundsOf(period);
  return [cutAt(start, size), cutAt(stop, size)];
}

// Both halves of an undone pair are left out. A merge needs no rule: its two adjustments cancel within one item and instant.
const STANDS = 'm.reverses_id IS NULL AND m.operation_id NOT IN (SELECT id FROM operations WHERE undone_by IS NOT NULL)';

/**
 * Over `movement_amounts m` and `spans s`: it stands, and was booked from `s.start` to just before `s.stop`. Movements are stored in
 * the order of their operations, so these lie in one stretch that can be read straight through. The test of `at` trims it.
 */
export function bookedInSpan(itemParam: string | null): string {
  const operation = (end: string) =>
    `(SELECT ${end} FROM unit_hours WHERE hour >= substr(s.start, 1, 13) AND hour < s.stop AND s.start < s.stop)`;
  const [first, last] = [operation('min(first_operation_id)'), operation('max(last_operation_id)')];
  const stretch = itemParam
    ? `m.item_id = ${itemParam} AND m.operation_id BETWEEN ${first} AND ${last}`
    : `m.id BETWEEN (SELECT id FROM movements WHERE operation_id >= ${first} ORDER BY operation_id, id LIMIT 1)
       AND (SELECT id FROM movements WHERE operation_id <= ${last} ORDER BY operation_id DESC, id DESC LIMIT 1)`;
  return `${stretch} AND m.at >= s.start AND m.at < s.stop AND ${STANDS}`;
}
