import { router } from 'expo-router';
import { useState } from 'react';

import { LotRow } from '@/features/lots/components/LotRow';
import { useLotParam } from '@/features/lots/hooks/useLotParam';
import { WorkbookSheet } from '@/features/spreadsheet/components/WorkbookSheet';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Card, Cluster, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Pending } from '@/shared/components/Pending';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import type { Trace, TracedParty } from '@/stock/commands/trace';
import { lotName } from '@/stock/rules/lotIdentity';
import { formatChange, formatQuantity } from '@/stock/rules/quantity';
import type { Lot } from '@/stock/types';

import { HoldButton } from './components/HoldButton';
import { HoldCallout } from './components/HoldCallout';
import { PartyRecords } from './components/PartyRecords';
import { readTrace } from './data/trace.repository';
import { traceWorkbook } from './traceWorkbook';
import { causeWords, partyName, recordsWords, SIDES, traceAnswer, type Side } from './traceWords';

const LOOK = { hue: 'sky', icon: 'source-branch', title: 'Trace' } as const;

interface PartyRow {
  side: Side;
  party: TracedParty;
}

export function TraceScreen() {
  const found = useLotParam();
  const lotId = found?.lot.id;
  const trace = useRead(['trace', lotId], async (sql) => (lotId ? readTrace(sql, lotId) : null));
  if (found && trace) return <TracePage lot={found.lot} trace={trace} />;
  return <Pending record={found === null ? null : undefined} what="lot" look={LOOK} />;
}

function Remains({ trace: { item, losses, lots } }: { trace: Trace }) {
  return (
    <>
      {losses.length > 0 && (
        <>
          <SectionTitle>Written off or counted</SectionTitle>
          <Card flush>
            {losses.map(({ cause, qty }) => (
              <Row key={cause} title={causeWords(cause)} amount={formatChange(-qty, item)} unit={item.unit} />
            ))}
          </Card>
        </>
      )}
      <SectionTitle>Left in stock</SectionTitle>
      <Card flush>
        {lots.map((lot) => (
          <LotRow key={lot.id} lot={lot} measure={item} onPress={() => router.push(`/lot/${lot.id}`)} />
        ))}
      </Card>
    </>
  );
}

function TracePage({ lot, trace }: { lot: Lot; trace: Trace }) {
  const today = useToday();
  const { shopName } = useSettings();
  const [sharing, setSharing] = useState(false);
  const [opened, setOpened] = useState<PartyRow | null>(null);
  const { item } = trace;
  const rows = (['from', 'to'] as const).flatMap((side) => trace[side].map((party) => ({ side, party })));

  function openRecord(recordId: number) {
    setOpened(null);
    router.push(`/record/${recordId}`);
  }
  function openParty(row: PartyRow) {
    const [only, another] = row.party.records;
    if (only && !another) openRecord(only.id);
    else setOpened(row);
  }

  return (
    <Screen
      list
      {...LOOK}
      title={item.name}
      subtitle={`Trace of ${lotName(lot)}`}
      footer={
        <Cluster>
          <Button
            grow
            variant={lot.held ? 'primary' : 'secondary'}
            icon="share-variant-outline"
            label="Share"
            onPress={() => setSharing(true)}
          />
          <HoldButton lot={lot} />
        </Cluster>
      }>
      <PagedList
        rows={rows}
        header={
          <>
            <Card>
              <Txt variant="figure">{traceAnswer(trace)}</Txt>
              <Txt variant="meta">{`Unit: ${item.unit}. Returns are taken off, and undone entries are left out.`}</Txt>
            </Card>
            <HoldCallout lot={lot} />
          </>
        }
        keyOf={({ side, party }) => `${side} ${party.party ?? ''}`}
        groupOf={({ side }) => side}
        renderGroupTitle={({ side }) => <SectionTitle>{SIDES[side].heading}</SectionTitle>}
        renderRow={(row) => (
          <Row
            title={partyName(row.party, row.side)}
            meta={recordsWords(row.party, row.side)}
            amount={formatQuantity(row.party.qty, item)}
            onPress={() => openParty(row)}
          />
        )}
        footer={<Remains trace={trace} />}
      />
      {opened && (
        <PartyRecords
          title={partyName(opened.party, opened.side)}
          party={opened.party}
          measure={item}
          onOpen={openRecord}
          onClose={() => setOpened(null)}
        />
      )}
      {sharing && (
        <WorkbookSheet title="Share the trace" {...traceWorkbook(trace, today, shopName)} onClose={() => setSharing(false)} />
      )}
    </Screen>
  );
}
