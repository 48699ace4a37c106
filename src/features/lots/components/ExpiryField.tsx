import { useEffect, useEffectEvent, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Cluster, Column } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Txt } from '@/shared/components/Txt';
import { WhenPicker } from '@/shared/components/WhenPicker';
import { formatDay } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';
import { expiryWarning, formatExpiry, readExpiryDigits } from '@/stock/rules/expiry';

import { readRecentExpiries } from '../data/lots.repository';
import { draftOfExpiry, expiryOfDraft, type ExpiryDraft } from '../expiryDraft';
import { ExpiryPill } from './ExpiryPill';

interface Props {
  itemId: number;
  value: ExpiryDraft;
  onChange(value: ExpiryDraft): void;
  /** An expiry has been given, in whichever way: move the focus on. */
  onDone?(): void;
  ref?: Ref<TextInput>;
}

/** The four ways to give an expiry: 8 digits, the date picker, a recent date, or "No expiry". */
export function ExpiryField({ itemId, value, onChange, onDone, ref }: Props) {
  const today = useToday();
  const recent = useRead(['recentExpiries', itemId], (sql) => readRecentExpiries(sql, itemId)) ?? [];
  const [typing, setTyping] = useState(false);
  const expiry = expiryOfDraft(value);
  const reading = readExpiryDigits(value.digits);
  // A date that is still being typed is not wrong yet.
  const finished = typing ? value.digits.replace(/\D/g, '').length >= 8 : value.digits !== '';
  const warning = expiry && expiryWarning(expiry, today);

  // The focus moves on once the read-back has taken its room, which would otherwise push the next field out of view.
  const [timesGiven, setTimesGiven] = useState(0);
  const moveOn = useEffectEvent(() => onDone?.());
  useEffect(() => void (timesGiven > 0 && moveOn()), [timesGiven]);

  function change(draft: ExpiryDraft) {
    onChange(draft);
    if (expiryOfDraft(draft) !== undefined) setTimesGiven(timesGiven + 1);
  }

  return (
    <Column gap="sm">
      <Field
        ref={ref}
        label="Expiry"
        placeholder={value.none ? 'No expiry' : 'YYYYMMDD'}
        inputMode="numeric"
        enterKeyHint="next"
        submitBehavior="submit"
        selectTextOnFocus
        value={value.digits}
        onChangeText={(digits) => change({ digits, none: false })}
        onSubmitEditing={onDone}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        error={finished && reading instanceof Refusal ? reading.message : null}
        accessory={
          <WhenPicker mode="date" label="Pick a date" start={expiry ?? today} onPick={(day) => change(draftOfExpiry(day))} />
        }
      />
      {expiry ? (
        <Cluster aria-live="polite">
          <Txt variant="strong">{formatDay(expiry, 'ddd D MMMM YYYY')}</Txt>
          <ExpiryPill expiry={expiry} />
        </Cluster>
      ) : null}
      {warning ? <Callout tone="warning" message={warning} /> : null}
      <Cluster role="radiogroup" aria-label="Recent expiries">
        {[null, ...recent].map((choice) => (
          <Chip
            key={choice ?? 'none'}
            label={formatExpiry(choice)}
            selected={expiry === choice}
            onPress={() => change(draftOfExpiry(choice))}
          />
        ))}
      </Cluster>
    </Column>
  );
}
