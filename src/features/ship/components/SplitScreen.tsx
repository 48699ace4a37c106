import { useState } from 'react';

import { QuantityField } from '@/features/lots/components/QuantityField';
import { LineScreen } from '@/features/recordForm/components/LineScreen';
import type { RecordForm } from '@/features/recordForm/hooks/useRecordForm';
import type { LineEntry } from '@/features/recordForm/types';
import { ScanButton } from '@/features/scan/components/ScanButton';
import { Chip } from '@/shared/components/Chip';
import { Cluster } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { mayShip } from '@/stock/rules/fefo';
import { formatAmount, quantityText } from '@/stock/rules/quantity';
import type { Lot } from '@/stock/types';

import { readShipScan, type ShipFacts } from '../data/ship.repository';
import {
  AS_PROPOSED,
  pickFound,
  pickScanned,
  settleUnbooked,
  swapLot,
  takeAllFrom,
  type Found,
  type ShipLine,
} from '../shipLine';
import { shortLot, viewSplit, type SplitRow } from '../splitView';
import { FoundSheet } from './FoundSheet';
import { LeftOutChoices } from './LeftOutChoices';
import { LotChooser } from './LotChooser';
import { NothingToShip } from './NothingToShip';
import { SplitCallouts } from './SplitCallouts';
import { SplitOutcome } from './SplitOutcome';
import { SplitRowPanel } from './SplitRowPanel';

interface Props {
  form: RecordForm<ShipLine, ShipFacts>;
  entry: LineEntry<ShipLine, ShipFacts>;
}

/** One line of an order: its quantity, and the lots that it comes from. */
export function SplitScreen({ form, entry }: Props) {
  const { line, facts } = entry;
  const { item } = facts;
  const split = viewSplit(line, facts);
  const { shelf, rows, qty } = split;
  const [sheet, setSheet] = useState<SplitRow | 'extra' | 'found' | 'unlisted' | null>(null);
  const [addedLotId, setAddedLotId] = useState<number>();
  // Opened on a lot that may not go, the first thing to decide is whether to ship it at all.
  const [startsBarred] = useState(rows.some(({ lot }) => !mayShip(shelf, lot)));
  const edit = (next: (now: ShipLine) => ShipLine) => form.changeLine(line.number, next);
  const change = (changes: Partial<ShipLine>) => edit((now) => ({ ...now, ...changes }));
  const setRow = (lot: Lot, text: string) => edit((now) => ({ ...now, setRows: { ...now.setRows, [lot.id]: text } }));
  const steerable = !line.locked && shelf.lots.length > 1;
  const takesLots = steerable || (!line.locked && item.lotTracking && shelf.lots.length > 0);
  const steered = !line.locked && (line.picks.length > 0 || Object.keys(line.setRows).length > 0);
  const choices = <LeftOutChoices line={line} item={item} split={split} party={form.terms.party} onChange={change} />;

  function openSheet(purpose: typeof sheet) {
    setAddedLotId(undefined);
    setSheet(purpose);
  }

  function addFound(found: Found) {
    if (sheet === 'unlisted') edit((now) => pickFound(now, found, shelf.lots));
    else if (line.unbooked.length > 0) edit((now) => settleUnbooked(now, found, shelf.lots));
    else edit((now) => ({ ...now, found: [...now.found, found] }));
    setSheet(null);
  }

  function choose(lot: Lot) {
    if (sheet === 'extra') {
      const given = rows.find((row) => row.lot.id === lot.id)?.qty;
      setRow(lot, given ? quantityText(given, item) : '');
      setAddedLotId(lot.id);
    } else if (sheet && typeof sheet === 'object') {
      edit((now) => swapLot(now, rows, sheet.lot, lot, item));
    }
    setSheet(null);
  }

  return (
    <LineScreen
      list
      form={form}
      entry={entry}
      action={
        !line.locked && (
          <ScanButton
            label="Scan a lot"
            itemId={item.id}
            resolve={(sql, match) => readShipScan(sql, match, item)}
            onResult={(scan) => edit((now) => pickScanned(now, scan, facts.shelf.lots))}
          />
        )
      }
      toolbar={
        <QuantityField
          autoFocus
          item={item}
          suffix={`of ${formatAmount(split.available, item)}`}
          value={line}
          error={split.qtyError}
          onChange={change}
        />
      }
      outcome={
        <SplitOutcome
          line={line}
          item={item}
          split={split}
          onFound={() => openSheet('found')}
          onOtherLot={() => edit((now) => settleUnbooked(now, null, shelf.lots))}
        />
      }>
      {(rest) => (
        <>
          <PagedList
            rows={rows}
            header={
              (line.locked || split.lapsed || line.found.length > 0 || startsBarred) && (
                <>
                  <SplitCallouts line={line} item={item} split={split} onChange={change} />
                  {startsBarred && choices}
                </>
              )
            }
            keyOf={(row) => row.lot.id}
            renderRow={(row) => (
              <SplitRowPanel
                row={row}
                item={item}
                added={row.lot.id === addedLotId}
                onType={(text) => setRow(row.lot, text)}
                onTakeAll={() => edit((now) => takeAllFrom(now, row.lot, item, qty))}
                onSwap={steerable ? () => openSheet(row) : undefined}
              />
            )}
            empty={
              line.locked ? undefined : (
                <NothingToShip
                  itemId={form.draft.many ? null : item.id}
                  hasStock={shelf.lots.length > 0}
                  cameLater={item.onHand > 0}
                />
              )
            }
            footer={
              <>
                {(takesLots || steered) && (
                  <Cluster>
                    {takesLots && <Chip icon="plus" label="Add a lot" onPress={() => openSheet('extra')} />}
                    {steered && <Chip icon="restore" label="Back to the proposal" onPress={() => change(AS_PROPOSED)} />}
                  </Cluster>
                )}
                {!startsBarred && choices}
                {rest}
              </>
            }
          />
          {sheet === 'found' || sheet === 'unlisted' ? (
            <FoundSheet
              item={item}
              short={sheet === 'found' ? shortLot(line, split) : null}
              onFound={addFound}
              onClose={() => setSheet(null)}
            />
          ) : (
            sheet && (
              <LotChooser
                title={sheet === 'extra' ? 'Add a lot' : 'Take it from'}
                lots={shelf.lots.filter((lot) => sheet === 'extra' || lot.id !== sheet.lot.id)}
                measure={item}
                onChoose={choose}
                onUnlisted={sheet === 'extra' ? () => setSheet('unlisted') : undefined}
                onClose={() => setSheet(null)}
              />
            )
          )}
        </>
      )}
    </LineScreen>
  );
}
