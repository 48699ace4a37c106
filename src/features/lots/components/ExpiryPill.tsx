import { useSettings, useToday } from '@/providers/CalendarProvider';
import { Pill } from '@/shared/components/Pill';
import type { Tone } from '@/shared/constants/theme';
import type { Day } from '@/shared/utils/day';
import { dValue, expiryStatus, type ExpiryStatus } from '@/stock/rules/expiry';

export const STATUS_LOOKS: Record<ExpiryStatus, { word: string; tone: Tone }> = {
  expired: { word: 'Expired', tone: 'danger' },
  due: { word: 'Due', tone: 'warning' },
  later: { word: 'Later', tone: 'good' },
};

/** A lot's status with its D-value: "Due · D-5". A lot with no expiry has neither. */
export function ExpiryPill({ expiry }: { expiry: Day | null }) {
  const today = useToday();
  const { warnDays } = useSettings();
  if (expiry === null) return null;
  const { word, tone } = STATUS_LOOKS[expiryStatus(expiry, today, warnDays)];
  return <Pill tone={tone} label={`${word} · ${dValue(expiry, today)}`} />;
}
