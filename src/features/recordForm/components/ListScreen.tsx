import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemChooser } from '@/features/items/components/ItemChooser';
import { LinkingScanPanel } from '@/features/scan/components/LinkingScanPanel';
import { UnknownBarcodeSheet } from '@/features/scan/components/UnknownBarcodeSheet';
import type { NewItemDestination } from '@/features/scan/destinations';
import { Button, IconButton } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { DoubleTapCover } from '@/shared/components/DoubleTapCover';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { Tap } from '@/shared/components/Tap';
import { Txt } from '@/shared/components/Txt';
import { useStable } from '@/shared/hooks/useStable';
import { countOf } from '@/shared/utils/numbers';
import { printedBarcode } from '@/stock/rules/gtin';

import type { AnyForm } from '../hooks/useRecordForm';
import { lineName } from '../lines';
import { FormFooter } from './FormFooter';
import { HeadingFields, HeadingSheets, type HeadingSheet } from './HeadingFields';
import { LineRow } from './LineRow';
import { Total } from './Total';

interface Props {
  form: AnyForm;
  /** Above the items to choose from. */
  chooserHeader?: ReactNode;
  /** Between the heading and the lines. */
  offer?: ReactNode;
  /** Lets an unknown barcode become an item. */
  onNewItem?(destination: NewItemDestination): void;
}

/** The first line that stands in the way of saving. It may be far down the list, so it is named here. */
function Blocker({ form: { entries, open } }: { form: AnyForm }) {
  const blocked = entries.filter((entry) => entry.view.request === null);
  const [first] = blocked;
  if (!first) return null;
  const others = blocked.length > 1 ? ` (${countOf(blocked.length - 1, 'more line')} after it)` : '';
  const message = `${lineName(entries, first)}: ${first.view.fault ?? first.view.missing}${others}`;
  return (
    <Tap aria-label={message} onPress={() => open(first.line.number)}>
      <Callout tone={first.view.fault ? 'danger' : 'warning'} message={message} />
    </Tap>
  );
}

/** A record's lines with their total, and the three ways to add one: choosing an item, typing a code, and the camera. */
export function ListScreen({ form, chooserHeader, offer, onNewItem }: Props) {
  const { draft, look, entries, terms, save, codes } = form;
  const { step, many, current, change } = draft;
  const focused = useIsFocused();
  const [sheet, setSheet] = useState<HeadingSheet | null>(null);
  const actions = useStable({ open: form.open, changeLine: form.changeLine, remove: form.remove });
  const scanning = step === 'scan';

  // Newest first, so that a line that is added is in view. Under the camera, the one that was just scanned leads.
  const isJustScanned = (entry: (typeof entries)[number]) => scanning && entry.line.number === current;
  const rows = [...entries.filter(isJustScanned), ...entries.filter((entry) => !isJustScanned(entry)).reverse()];
  const lines = (
    <View style={styles.lines}>
      <PagedList
        rows={rows}
        startOver={String(current)}
        header={
          !scanning && (
            <>
              <HeadingFields form={form} onOpen={setSheet} />
              {offer}
            </>
          )
        }
        keyOf={(entry) => entry.line.number}
        renderRow={(entry) => <LineRow entry={entry} actions={actions} />}
        empty={<Txt variant="meta">{emptyWords(form)}</Txt>}
      />
      {/* When a line goes, the next one moves under the finger. */}
      <DoubleTapCover key={entries.length} />
    </View>
  );

  const other =
    step === 'list'
      ? { label: 'Add another', onPress: () => change({ step: 'choose' }) }
      : { label: scanning ? 'Close scanner' : 'Show the list', onPress: form.stepBack };
  const task = terms.amending === null ? look.screen.title : `Amend this ${look.noun}`;
  const doing = step === 'choose' ? 'Choose the item' : scanning ? 'Scan each code' : undefined;
  return (
    <Screen
      list
      {...look.screen}
      title={terms.party ?? task}
      subtitle={doing ?? (terms.party ? task : undefined)}
      error={save.error}
      footer={
        (many || scanning || codes.faults.length > 0) && (
          <FormFooter form={form} other={other}>
            {codes.faults.length > 0 && (
              <Callout
                tone="danger"
                message={`${countOf(codes.faults.length, 'code')} to check`}
                detail={codes.faults.slice(-3).join('\n')}>
                <Button compact variant="secondary" label="OK" onPress={codes.clearFaults} />
              </Callout>
            )}
            {codes.waiting[0] && (
              <Callout
                tone="warning"
                message={`${countOf(codes.waiting.length, 'code')} not added yet`}
                detail={`New barcode: ${printedBarcode(codes.waiting[0].gtin)}`}>
                <Button compact variant="secondary" label="Add" spoken="Add the new barcode" onPress={codes.addWaiting} />
                <Button compact variant="quiet" label="Leave out" onPress={codes.dropWaiting} />
              </Callout>
            )}
            {!scanning && <Blocker form={form} />}
            {entries.length > 0 && <Total entries={entries} />}
          </FormFooter>
        )
      }>
      {scanning ? (
        <>
          <View style={styles.scanner}>
            <LinkingScanPanel
              adding
              active={focused}
              paused={save.busy || codes.unknown !== null}
              afterCode={current !== null}
              setAside={codes.setAside}
              onMatch={codes.take}
              onNewItem={onNewItem}
            />
          </View>
          {lines}
        </>
      ) : (
        <ItemChooser
          onChoose={(item) => form.choose(item.id)}
          onEnter={codes.enter}
          accessory={<IconButton icon="barcode-scan" label="Scan a code" onPress={() => change({ step: 'scan' })} />}
          header={chooserHeader}>
          {step === 'list' ? lines : undefined}
        </ItemChooser>
      )}
      {sheet && <HeadingSheets form={form} sheet={sheet} onClose={() => setSheet(null)} />}
      {codes.unknown && focused && (
        <UnknownBarcodeSheet
          adding
          match={codes.unknown}
          onLinked={codes.addWaiting}
          onNewItem={onNewItem && ((destination) => (codes.closeUnknown(), onNewItem(destination)))}
          onClose={codes.closeUnknown}
        />
      )}
    </Screen>
  );
}

function emptyWords({ terms, look, draft }: AnyForm): string {
  if (draft.step === 'scan') return 'Each code adds a line. The same code again adds to its line.';
  return terms.amending === null
    ? 'No lines yet. Search for an item, or scan its code.'
    : `Saving with no lines cancels the whole ${look.noun}.`;
}

const styles = StyleSheet.create({
  scanner: { flex: 3 },
  lines: { flex: 2 },
});
