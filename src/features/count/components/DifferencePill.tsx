import { Pill } from '@/shared/components/Pill';
import { formatSigned } from '@/shared/utils/numbers';

export function DifferencePill({ difference }: { difference: number }) {
  if (difference === 0) return <Pill tone="good" label="Matches" />;
  return (
    <Pill
      tone={difference < 0 ? 'danger' : 'warning'}
      label={`${formatSigned(difference)} ${difference < 0 ? 'short' : 'over'}`}
    />
  );
}
