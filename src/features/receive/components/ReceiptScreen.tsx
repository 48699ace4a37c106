import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { LotIdentityFields, type IdentityDraft } from '@/features/lots/components/LotIdentityFields';
import { LotRow } from '@/features/lots/components/LotRow';
import { QuantityField } from '@/features/lots/components/QuantityField';
import { SimilarLots } from '@/features/lots/components/SimilarLots';
import { useLotMatches } from '@/features/lots/hooks/useLotMatches';
import { LineScreen } from '@/features/recordForm/components/LineScreen';
import type { RecordForm } from '@/features/recordForm/hooks/useRecordForm';
import type { LineEntry } from '@/features/recordForm/types';
import { ScanButton } from '@/features/scan/components/ScanButton';
import { fillFrom, type ScannedFill } from '@/features/scan/inForms';
import { useMoney } from '@/providers/settings';
import { Callout } from '@/shared/components/Callout';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Card, Cluster } from '@/shared/components/layout';

import type { ReceiptFacts } from '../data/receive.repository';
import { costText, filledBy, type ReceiptLine } from '../receiptLine';
import { readReceipt } from '../receiptView';
import { ReceiptOutcome } from './ReceiptOutcome';

interface Props {
  form: RecordForm<ReceiptLine, ReceiptFacts>;
  entry: LineEntry<ReceiptLine, ReceiptFacts>;
}

export function ReceiptScreen({ form, entry }: Props) {
  const { line, facts } = entry;
  const { item, lastCost } = facts;
  const money = useMoney();
  const reading = readReceipt(line, item);
  const matches = useLotMatches(item.id, reading.lotNo, reading.expiry, !form.save.busy);
  const quantity = useRef<TextInput>(null);
  const asksForLot = item.lotTracking && !line.locked;
  const [startsAtLot] = useState(asksForLot && line.lotNo === '' && reading.expiry === undefined);
  const [scans, setScans] = useState(0);
  const change = (changes: Partial<ReceiptLine>) => form.changeLine(line.number, (now) => ({ ...now, ...changes }));

  // In an effect, so that it comes after the closing scanner has handed the focus back.
  useEffect(() => void (scans > 0 && quantity.current?.focus()), [scans]);

  function fill(code: ScannedFill) {
    form.changeLine(line.number, (now) => filledBy(now, item, code));
    setScans((count) => count + 1);
  }

  function adopt(identity: IdentityDraft) {
    change(identity);
    quantity.current?.focus();
  }

  return (
    <LineScreen
      form={form}
      entry={entry}
      action={
        !line.locked && (
          <ScanButton
            label="Scan a code"
            itemId={item.id}
            resolve={(sql, match) => fillFrom(sql, match, item.id)}
            onResult={fill}
          />
        )
      }
      outcome={<ReceiptOutcome entry={entry} matches={matches} amending={form.terms.amending !== null} />}>
      {(rest) => (
        <>
          {line.locked && matches?.exact && (
            <Card flush>
              <LotRow lot={matches.exact} measure={item} note="Locked to this lot" />
            </Card>
          )}
          {line.locked && item.lotTracking && form.terms.amending !== null && (
            <Callout
              message={`This lot ${matches?.exact?.held ? 'is on hold' : 'has been counted'}. If its number or date is wrong, use Correct on the lot’s page.`}
            />
          )}
          {asksForLot && line.scanned !== null && (
            <Callout icon="barcode-scan" message="Check the scanned lot number and expiry against the pack." />
          )}
          <Card>
            {asksForLot && (
              <LotIdentityFields
                itemId={item.id}
                value={line}
                onChange={change}
                autoFocus={startsAtLot}
                warns={false}
                onDone={() => quantity.current?.focus()}
              />
            )}
            <QuantityField
              ref={quantity}
              item={item}
              value={line}
              onChange={change}
              error={reading.qtyError}
              autoFocus={!startsAtLot}
            />
            <SimilarLots lots={matches?.near} onUse={adopt} />
            <Field
              label="Unit cost"
              placeholder="Optional"
              inputMode="decimal"
              suffix={`per ${item.unit}`}
              value={line.unitCost}
              error={reading.unitCostError}
              onChangeText={(unitCost) => change({ unitCost })}
            />
            {line.unitCost === '' && lastCost !== null && (
              <Cluster>
                <Chip
                  icon="history"
                  label={`Last cost ${money.cost(lastCost)}`}
                  onPress={() => change({ unitCost: costText(lastCost) })}
                />
              </Cluster>
            )}
          </Card>
          {rest}
        </>
      )}
    </LineScreen>
  );
}
