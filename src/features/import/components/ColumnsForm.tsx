import { useState } from 'react';

import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { ChipChoice } from '@/shared/components/Chip';
import { Card, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';

import { assign, columnName, openPoint, roleAt } from '../columns/layout';
import { ROLE_NAMES } from '../columns/roles';
import { sampledColumns } from '../columns/samples';
import type { ColumnsStep } from '../importFlow';
import { KIND_WORDS, KINDS } from '../kinds';
import { HeaderSheet, RoleSheet } from './ColumnSheets';
import { ImportFrame } from './ImportFrame';

const KIND_OPTIONS = KINDS.map((kind) => ({ value: kind, label: KIND_WORDS[kind].name }));

/** What the list is and what each column was taken for, to be confirmed or changed. */
export function ColumnsForm({ title, found, layout: suggested, refusal, layoutUnder, confirm, back }: ColumnsStep) {
  const [layout, setLayout] = useState(suggested);
  const [choosing, setChoosing] = useState<number | 'header'>();
  const close = () => setChoosing(undefined);
  const open = openPoint(layout);
  const headerLine = found.rows[layout.headerAt]?.line;

  const isDoubted = (column: number) => layout.doubts.some((doubt) => doubt.columns.includes(column));
  const rank = ({ column }: { column: number }) => (roleAt(layout, column) ? 0 : isDoubted(column) ? 1 : 2);
  const columns = sampledColumns(found, layout)
    .map((sampled) => ({ ...sampled, name: columnName(layout, sampled.column), role: roleAt(layout, sampled.column) }))
    .sort((a, b) => rank(a) - rank(b) || a.column - b.column);
  const chosen = columns.find(({ column }) => column === choosing);

  const header = (
    <>
      {layout.origin ? <Callout tone="good" message={`Recognised as ${layout.origin}`} /> : null}
      <SectionTitle>What is this list?</SectionTitle>
      <ChipChoice
        label="What this list is"
        options={KIND_OPTIONS}
        value={layout.kind}
        onChange={(kind) => setLayout({ ...layout, kind })}
      />
      {layout.kind && <Txt variant="meta">{KIND_WORDS[layout.kind].detail}</Txt>}
      {found.notes?.length ? <Txt variant="meta">{found.notes.join(' ')}</Txt> : null}
      {!found.kind && (
        <Card flush>
          <Row title={headerLine ? `Headings in row ${headerLine}` : 'No headings'} onPress={() => setChoosing('header')} />
        </Card>
      )}
    </>
  );
  const footer = (
    <>
      {open ? <Callout tone="warning" message={open} /> : null}
      <Button label="Continue" disabled={open !== null} onPress={() => confirm(layout)} />
    </>
  );
  return (
    <ImportFrame list subtitle={title} footer={footer} error={layout === suggested ? refusal : null} onBack={back}>
      <PagedList
        header={header}
        footer={<Txt variant="meta">Headings that are new to the app are remembered for next time.</Txt>}
        rows={columns}
        keyOf={({ column }) => column}
        groupOf={({ role }) => (role ? 'read' : 'unread')}
        renderGroupTitle={({ role }) => (
          <SectionTitle>{role ? 'Columns that are read' : 'Not read, and not stored'}</SectionTitle>
        )}
        renderRow={({ column, name, role, samples }) => (
          <Row
            title={role && ROLE_NAMES[role] !== name ? `${name} → ${ROLE_NAMES[role]}` : name}
            meta={samples}
            onPress={() => setChoosing(column)}
          />
        )}
      />
      {chosen && (
        <RoleSheet
          {...chosen}
          layout={layout}
          onClose={close}
          onChoose={(role) => setLayout(assign(layout, chosen.column, role))}
        />
      )}
      {choosing === 'header' && (
        <HeaderSheet found={found} headerAt={layout.headerAt} onClose={close} onChoose={(at) => setLayout(layoutUnder(at))} />
      )}
    </ImportFrame>
  );
}
