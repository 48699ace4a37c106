import type { Day } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';
import { readExpiryDigits } from '@/stock/rules/expiry';

/** An expiry as it stands in a form. */
export interface ExpiryDraft {
  digits: string;
  none: boolean;
}

/** No expiry is ever preselected. */
export const UNSET_EXPIRY: ExpiryDraft = { digits: '', none: false };

export function draftOfExpiry(expiry: Day | null): ExpiryDraft {
  return { digits: expiry?.replaceAll('-', '') ?? '', none: expiry === null };
}

/** A day; null for "No expiry"; undefined until one or the other is validly given. */
export function expiryOfDraft({ digits, none }: ExpiryDraft): Day | null | undefined {
  if (none) return null;
  const day = readExpiryDigits(digits);
  return day instanceof Refusal ? undefined : day;
}
