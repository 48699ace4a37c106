import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_REFERENCE_LENGTH } from '@/config/limits';
import { formatDay, type Day } from '@/shared/utils/day';
import { cleanLine, cleanText } from '@/shared/utils/text';

import type { StockRepository } from '../ports';
import type { OperationDraft } from '../posting';
import { firstRefusal, Refusal } from '../refusal';
import { checkExpiry } from '../rules/expiry';
import type { Timing } from '../rules/lateEntry';
import type { RecordDetails } from '../types';
import type { RecordPlan, RecordRequest } from './types';

const LIMITS: Record<keyof RecordDetails, [most: number, what: string, clean: (text: string) => string]> = {
  party: [MAX_NAME_LENGTH, 'name', cleanLine],
  reference: [MAX_REFERENCE_LENGTH, 'reference', cleanLine],
  note: [MAX_NOTE_LENGTH, 'memo', cleanText],
};

/** A record's party, reference or note as it is stored; blank is null. */
export function checkDetail(field: keyof RecordDetails, given: string | null | undefined): string | null | Refusal {
  const [most, what, clean] = LIMITS[field];
  const text = given ? clean(given) : '';
  if ([...text].length <= most) return text || null;
  return new Refusal('invalid-input', `The ${what} can have at most ${most} characters.`, { field });
}

export function checkDetails(given: Partial<RecordDetails>): RecordDetails | Refusal {
  const party = checkDetail('party', given.party);
  const reference = checkDetail('reference', given.reference);
  const note = checkDetail('note', given.note);
  return firstRefusal(party, reference, note) ?? ({ party, reference, note } as RecordDetails);
}

export function checkDay(day: Day, today: Day): Day | Refusal {
  if (day === today) return day;
  const checked = checkExpiry(day);
  if (checked instanceof Refusal) return new Refusal(checked.code, checked.message, { field: 'day' });
  return day > today
    ? new Refusal('future', `${formatDay(day)} is still to come. Choose today or an earlier day.`, { field: 'day' })
    : day;
}

/** All that a record has but its lines. */
export interface Heading {
  details: RecordDetails;
  timing: Timing;
  refusal: Refusal | null;
}

const NO_DETAILS: RecordDetails = { party: null, reference: null, note: null };

export function headingOf(request: RecordRequest, today: Day): Heading {
  const details = checkDetails(request);
  const checked = checkDay(request.day ?? today, today);
  const day = checked instanceof Refusal ? today : checked;
  return {
    details: details instanceof Refusal ? NO_DETAILS : details,
    timing: { day, late: day < today || request.source === 'IMPORT', enteredBy: Infinity, counted: request.counted },
    refusal: firstRefusal(checked, details),
  };
}

/** The answer is kept only where it was asked for. */
export function operationOf({ details, timing }: Heading, countedOn: Day | null): Omit<OperationDraft, 'kind'> {
  return { ...details, day: timing.day, isLate: timing.late, counted: countedOn ? timing.counted : null };
}

export function unanswered(countedOn: Day | null, { counted }: Pick<Timing, 'counted'>): Refusal | null {
  if (countedOn === null || counted) return null;
  return new Refusal(
    'counted',
    `Some of this stock was counted on ${formatDay(countedOn)}. Say whether that count already includes this.`,
  );
}

export type Drafted<Line> = Omit<RecordPlan<Line>, 'lastDay'>;

/** Adds what only a screen needs: whether the clock is behind the last entry. */
export async function previewOf<Line>(repository: StockRepository, plan: Drafted<Line>, today: Day): Promise<RecordPlan<Line>> {
  const lastDay = await repository.records.lastDay();
  return { ...plan, lastDay: lastDay !== null && lastDay > today ? lastDay : null };
}

export const noLines = (lines: readonly unknown[]): Refusal | null =>
  lines.length === 0 ? new Refusal('invalid-input', 'Add at least one item.') : null;
