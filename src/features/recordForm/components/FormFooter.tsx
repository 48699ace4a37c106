import type { ReactNode } from 'react';

import { CountQuestion } from '@/features/lots/components/CountQuestion';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { useCramped } from '@/shared/components/KeyboardRoom';
import { Line } from '@/shared/components/layout';
import { formatDay } from '@/shared/utils/day';

import type { AnyForm } from '../hooks/useRecordForm';

export interface FooterButton {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

interface Props {
  form: AnyForm;
  other: FooterButton;
  /** In place of the button that saves. */
  main?: FooterButton;
  /** What saving will do, or why it cannot. */
  children?: ReactNode;
}

/** The foot of Receive and Ship at every step: what the owner should know before saving, one main button, and one other. */
export function FormFooter({ form, other, main, children }: Props) {
  const { draft, look, terms, save, canSave, refusal, countedOn, absorbed, lastDay, unstored } = form;
  const compact = useCramped();
  const label = terms.amending === null ? look.save : 'Save changes';
  return (
    <>
      {unstored && !save.error && <Callout tone="warning" message="This will be lost if the app closes." detail={unstored} />}
      {!main && lastDay && (
        <Callout
          tone="warning"
          message={`The clock says ${formatDay(terms.today)}, but the last entry was made on ${formatDay(lastDay)}. Check the date.`}
        />
      )}
      {countedOn && (
        <CountQuestion day={countedOn} value={terms.counted} onChange={(counted) => draft.changeHeading({ counted })} />
      )}
      {!main &&
        !save.error &&
        (refusal ? <Callout tone="danger" message={refusal} /> : absorbed && <Callout message={absorbed} />)}
      {children}
      <Line gap="sm">
        <Button grow compact={compact} variant="secondary" {...other} disabled={other.disabled || save.busy} />
        <Button grow compact={compact} {...(main ?? { label, disabled: !canSave, busy: save.busy, onPress: save.run })} />
      </Line>
    </>
  );
}
