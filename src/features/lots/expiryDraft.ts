import type { Day } from '@/shared/utils/day';
import type { DateOrder } from '@/shared/utils/region';
import { Refusal } from '@/stock/refusal';
import { readDate } from '@/stock/rules/dates';

/** An expiry as it stands in a form. */
export interface ExpiryDraft {
  /** The date as it was typed. */
  digits: string;
  none: boolean;
  /** The order in force when it was typed, so that a stored draft keeps its meaning. YYYYMMDD needs none. */
  order?: DateOrder;
}

/** No expiry is ever preselected. */
export const UNSET_EXPIRY: ExpiryDraft = { digits: '', none: false };

export function draftOfExpiry(expiry: Day | null): ExpiryDraft {
  return { digits: expiry?.replaceAll('-', '') ?? '', none: expiry === null };
}

export const readExpiryDraft = ({ digits, none, order = 'yearFirst' }: ExpiryDraft): Day | null | Refusal =>
  none ? null : readDate(digits, order);

/** A day; null for "No expiry"; undefined until one or the other is validly given. */
export function expiryOfDraft(draft: ExpiryDraft): Day | null | undefined {
  const day = readExpiryDraft(draft);
  return day instanceof Refusal ? undefined : day;
}
