import { useEffect, useEffectEvent, useState, type Ref } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';

import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { useDateOrder } from '@/providers/settings';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Cluster, Column } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Txt } from '@/shared/components/Txt';
import { WhenPicker } from '@/shared/components/WhenPicker';
import { useTextScale } from '@/shared/hooks/useTextSize';
import { formatDay, type Day } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';
import { DATE_STYLES } from '@/stock/rules/dates';
import { expiryWarning, formatExpiry } from '@/stock/rules/expiry';

import { readRecentExpiries } from '../data/lots.repository';
import { draftOfExpiry, expiryOfDraft, readExpiryDraft, type ExpiryDraft } from '../expiryDraft';
import { ExpiryPill } from './ExpiryPill';

/** The least width of the screen, at the usual text size, at which both date patterns fit the field. */
const WIDTH_FOR_TWO_PATTERNS = 340;

interface Props {
  itemId: number;
  value: ExpiryDraft;
  onChange(value: ExpiryDraft): void;
  /** An expiry has been chosen, or typed and followed by Next: move the focus on. */
  onDone?(): void;
  /** False where the form warns of a doubtful date itself. */
  warns?: boolean;
  ref?: Ref<TextInput>;
}

/** The four ways to give an expiry: typed as it is printed, the date picker, a recent date, or "No expiry". */
export function ExpiryField({ itemId, value, onChange, onDone, warns = true, ref }: Props) {
  const today = useToday();
  const recent = useRead(['recentExpiries', itemId], (sql) => readRecentExpiries(sql, itemId)) ?? [];
  const order = useDateOrder();
  const [typing, setTyping] = useState(false);
  const expiry = expiryOfDraft(value);
  const reading = readExpiryDraft(value);
  // A date that is still being typed is not wrong yet.
  const finished = typing ? /^\d{8}|^\d{4}\D\d\d\D\d\d|\d\D\d+\D\d{4}/.test(value.digits) : value.digits !== '';
  const warning = warns && expiry && expiryWarning(expiry, today);

  // The focus moves on once the read-back has taken its room, which would otherwise push the next field out of view.
  const [timesGiven, setTimesGiven] = useState(0);
  const moveOn = useEffectEvent(() => onDone?.());
  useEffect(() => void (timesGiven > 0 && moveOn()), [timesGiven]);

  const isNarrow = useWindowDimensions().width / useTextScale() < WIDTH_FOR_TWO_PATTERNS;
  const patterns = isNarrow ? 'YYYYMMDD' : `${DATE_STYLES[order].pattern} or YYYYMMDD`;

  // Typing never moves the focus: a date has no fixed length, and one key too many would land in the next field.
  function choose(day: Day | null) {
    onChange(draftOfExpiry(day));
    setTimesGiven(timesGiven + 1);
  }

  return (
    <Column gap="sm">
      <Field
        ref={ref}
        label="Expiry"
        placeholder={value.none ? 'No expiry' : patterns}
        inputMode="numeric"
        enterKeyHint="next"
        submitBehavior="submit"
        selectTextOnFocus
        value={value.digits}
        onChangeText={(digits) => onChange({ digits, none: false, order })}
        onSubmitEditing={onDone}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        error={finished && reading instanceof Refusal ? reading.message : null}
        accessory={<WhenPicker mode="date" label="Pick a date" start={expiry ?? today} onPick={choose} />}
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
          <Chip key={choice ?? 'none'} label={formatExpiry(choice)} selected={expiry === choice} onPress={() => choose(choice)} />
        ))}
      </Cluster>
    </Column>
  );
}
