import { router } from 'expo-router';
import { useState } from 'react';

import { ROLE_TITLES } from '@/features/parties/components/PartyChooser';
import type { PartyRole } from '@/features/parties/data/partyChoices.repository';
import { Button } from '@/shared/components/Button';
import { Card, Cluster, SectionTitle } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { formatDay, formatInstant } from '@/shared/utils/day';
import type { OperationKind, RecordDetails } from '@/stock/types';

import type { BookedRecord } from '../data/record.repository';
import { DetailsSheet } from './DetailsSheet';

/** The records whose details can be edited. A return's party is that of its order. */
const ROLES: Partial<Record<OperationKind, PartyRole>> = {
  RECEIVE: 'supplier',
  OPENING: 'supplier',
  IMPORT: 'supplier',
  SHIP: 'customer',
};

const detailLines = ({ party, reference, note }: RecordDetails, role: PartyRole) =>
  [party && `${ROLE_TITLES[role]}: ${party}`, reference && `Reference: ${reference}`, note && `Memo: ${note}`]
    .filter(Boolean)
    .join('\n');

/** Who, when and under which reference, with what these were before each edit. */
export function RecordFacts({ record }: { record: BookedRecord }) {
  const [editing, setEditing] = useState(false);
  const { parentId, importId } = record;
  const role = ROLES[record.kind];
  const lines = (details: RecordDetails) => detailLines(details, role ?? 'customer');
  return (
    <>
      <Cluster spread>
        <SectionTitle>Details</SectionTitle>
        {role && <Button compact variant="quiet" label="Edit details" onPress={() => setEditing(true)} />}
      </Cluster>
      <Card flush>
        <Row
          title={formatDay(record.day, 'dddd D MMMM YYYY')}
          meta={[lines(record), `Entered ${formatInstant(record.at)}`].filter(Boolean).join('\n')}
        />
        {record.edits.map((earlier) => (
          <Row
            key={earlier.id}
            title={`Until ${formatInstant(earlier.at)}`}
            meta={lines(earlier) || 'No name, reference or memo'}
          />
        ))}
        {parentId !== null && <Row title="The order that it came back from" onPress={() => router.push(`/record/${parentId}`)} />}
        {importId !== null && <Row title="The import that booked it" onPress={() => router.push(`/record/${importId}`)} />}
      </Card>
      {editing && role && <DetailsSheet record={record} role={role} onClose={() => setEditing(false)} />}
    </>
  );
}
