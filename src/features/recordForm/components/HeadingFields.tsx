import { useState } from 'react';

import { PartyChooser, ROLE_TITLES } from '@/features/parties/components/PartyChooser';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Chip } from '@/shared/components/Chip';
import { DayChooser } from '@/shared/components/DayChooser';
import { Field } from '@/shared/components/Field';
import { Card, Cluster } from '@/shared/components/layout';
import { formatDay, type Day } from '@/shared/utils/day';
import { dayHeading } from '@/shared/utils/timeWords';
import { checkDetail } from '@/stock/records/heading';
import { valueOrFault } from '@/stock/refusal';

import type { AnyForm } from '../hooks/useRecordForm';

export type HeadingSheet = 'party' | 'day';

/** Who, when, and the reference and memo: all optional, and out of the way until they are used. */
export function HeadingFields({ form: { draft, terms, look }, onOpen }: { form: AnyForm; onOpen(sheet: HeadingSheet): void }) {
  const { heading, changeHeading, many } = draft;
  const [asked, setAsked] = useState(heading.reference !== '' || (many && heading.note !== ''));
  const faultOf = (field: 'reference' | 'note') => valueOrFault(checkDetail(field, heading[field]))[1];
  const chips = (
    <Cluster>
      <Chip icon="account-outline" label={heading.party ?? ROLE_TITLES[look.role]} onPress={() => onOpen('party')} />
      <Chip icon="calendar-outline" label={dayHeading(terms.day, terms.today)} onPress={() => onOpen('day')} />
      {!asked && <Chip label="Reference" onPress={() => setAsked(true)} />}
    </Cluster>
  );
  return (
    <>
      {heading.day === null && heading.startedOn < terms.today && (
        <Callout tone="warning" message={`You started this on ${formatDay(heading.startedOn)}. It will be booked today.`}>
          <Button
            compact
            variant="secondary"
            label={`Date it ${formatDay(heading.startedOn, 'D MMM')}`}
            onPress={() => changeHeading({ day: heading.startedOn })}
          />
        </Callout>
      )}
      {chips}
      {(asked || !many) && (
        <Card>
          {asked && (
            <Field
              label="Reference"
              placeholder={look.role === 'supplier' ? 'Invoice or note no.' : 'Order number'}
              value={heading.reference}
              error={faultOf('reference')}
              onChangeText={(reference) => changeHeading({ reference })}
            />
          )}
          <Field
            label="Memo"
            placeholder="Optional"
            value={heading.note}
            error={faultOf('note')}
            onChangeText={(note) => changeHeading({ note })}
          />
        </Card>
      )}
    </>
  );
}

/** The sheets that the heading's chips open. They stand apart from the chips, since those may be inside a list. */
export function HeadingSheets({ form, sheet, onClose }: { form: AnyForm; sheet: HeadingSheet; onClose(): void }) {
  const { draft, terms, look } = form;
  function choose(changes: { party: string | null } | { day: Day | null; counted: null }) {
    draft.changeHeading(changes);
    onClose();
  }
  return sheet === 'party' ? (
    <PartyChooser role={look.role} value={terms.party} onChoose={(party) => choose({ party })} onClose={onClose} />
  ) : (
    <DayChooser
      value={terms.day}
      today={terms.today}
      onChoose={(day) => choose({ day: day === terms.today && terms.amending === null ? null : day, counted: null })}
      onClose={onClose}
    />
  );
}
