import { useSettings, useToday } from '@/providers/CalendarProvider';
import { Pill } from '@/shared/components/Pill';
import { Txt } from '@/shared/components/Txt';
import type { Day } from '@/shared/utils/day';
import { timeLeft } from '@/shared/utils/timeWords';
import { dValue, expiryStatus } from '@/stock/rules/expiry';

/** The time that a lot has left, in words. Only a lot that is due or expired gets a pill. */
export function ExpiryPill({ expiry, withDValue }: { expiry: Day | null; withDValue?: boolean }) {
  const today = useToday();
  const { warnDays } = useSettings();
  if (expiry === null) return null;
  const status = expiryStatus(expiry, today, warnDays);
  const time = timeLeft(expiry, today);
  const days = withDValue ? ` · ${dValue(expiry, today)}` : '';
  if (status === 'later') return <Txt variant="meta">{time + days}</Txt>;
  if (status === 'expired') return <Pill tone="danger" label={`Expired ${time.toLowerCase()}${days}`} />;
  return <Pill tone="warning" label={(expiry === today ? 'Last day today' : time) + days} />;
}
