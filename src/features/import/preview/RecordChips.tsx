import { DayChooser } from '@/shared/components/DayChooser';
import { PartyChooser, ROLE_TITLES } from '@/features/parties/components/PartyChooser';
import { useToday } from '@/providers/CalendarProvider';
import { Chip } from '@/shared/components/Chip';
import { Cluster } from '@/shared/components/layout';
import { dayHeading } from '@/shared/utils/timeWords';
import type { ImportChoices } from '@/stock/import/choices';
import type { ImportList } from '@/stock/import/types';
import { checkDetail } from '@/stock/records/heading';

import type { Choose } from '../hooks/useReview';
import { ValueSheet } from './ValueSheet';

export type RecordField = 'party' | 'reference' | 'day';

const roleIn = ({ kind }: ImportList) => (kind === 'out' ? 'customer' : 'supplier');

/** Lets the owner give what the list does not: who, under which number, and when. */
export function RecordChips({
  list,
  choices: { record },
  onOpen,
}: {
  list: ImportList;
  choices: ImportChoices;
  onOpen(field: RecordField): void;
}) {
  const today = useToday();
  const lacks = (field: RecordField) => list.rows.every(({ values }) => values[field] === undefined);
  const party = lacks('party') && (list.kind === 'in' || (list.kind === 'out' && lacks('reference')));
  const reference = list.kind === 'in' && lacks('reference');
  const day = list.kind === 'opening' || (list.kind !== 'items' && lacks('day'));
  if (!party && !reference && !day) return null;
  return (
    <Cluster>
      {party && (
        <Chip icon="account-outline" label={record?.party ?? ROLE_TITLES[roleIn(list)]} onPress={() => onOpen('party')} />
      )}
      {day && <Chip icon="calendar-outline" label={dayHeading(record?.day ?? today, today)} onPress={() => onOpen('day')} />}
      {reference && <Chip label={record?.reference ?? 'Reference'} onPress={() => onOpen('reference')} />}
    </Cluster>
  );
}

interface SheetProps {
  field: RecordField;
  list: ImportList;
  choices: ImportChoices;
  choose: Choose;
  onClose(): void;
}

export function RecordSheet({ field, list, choices: { record }, choose, onClose }: SheetProps) {
  const today = useToday();
  if (field === 'day')
    return (
      <DayChooser today={today} value={record?.day ?? today} onChoose={(day) => choose({ record: { day } })} onClose={onClose} />
    );
  if (field === 'party') {
    const give = (party: string | null) => choose({ record: { party: party ?? undefined } });
    return <PartyChooser role={roleIn(list)} value={record?.party ?? null} onChoose={give} onClose={onClose} />;
  }
  return (
    <ValueSheet
      title="Reference"
      field={{ label: 'Number of the invoice or delivery note' }}
      start={record?.reference}
      read={(typed) => checkDetail('reference', typed)}
      onGive={(reference) => choose({ record: { reference: reference ?? undefined } })}
      onClose={onClose}
    />
  );
}
