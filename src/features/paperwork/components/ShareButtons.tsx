import { useSettings } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useMoney } from '@/providers/settings';
import { printer } from '@/services/print/printer';
import { Button } from '@/shared/components/Button';
import { ask, attempt } from '@/shared/components/dialog';
import { toastWhileSlow } from '@/shared/components/toast';
import { useAction } from '@/shared/hooks/useAction';
import { fileNameOf } from '@/shared/utils/text';
import { accepted } from '@/stock/refusal';

import { readPrintedRecords } from '../data/paperwork.repository';
import { DOCUMENT_TITLES, documentOf, PAGE_MARGIN, type DocumentKind } from '../documents';

function ShareButton({ recordId, choose }: { recordId: number; choose(): Promise<DocumentKind | null> }) {
  const { database } = useLedger();
  const shop = { name: useSettings().shopName, money: useMoney() };

  async function offer(kind: DocumentKind) {
    const records = await database.read((sql) => readPrintedRecords(sql, recordId));
    const html = accepted(documentOf(kind, records, shop));
    const which = (records.length === 1 && records[0]?.reference) || records[0]?.day;
    await printer.offer(fileNameOf(`${DOCUMENT_TITLES[kind].toLowerCase()} ${which}`), html, PAGE_MARGIN);
  }
  const share = useAction(async () => {
    const kind = await choose();
    if (kind) await attempt('The PDF was not made', () => toastWhileSlow('Making the PDF…', offer(kind)));
  });
  return <Button compact grow variant="secondary" icon="file-document-outline" label="Share PDF" onPress={share.run} />;
}

const chooseForOrders = () =>
  ask({
    title: 'Share a PDF',
    message: 'A delivery note goes with the goods. A pick list says which lots to take from the shelves.',
    choices: [
      { value: 'note', label: DOCUMENT_TITLES.note },
      { value: 'pick', label: DOCUMENT_TITLES.pick },
    ],
  });

/** The delivery note or pick list of an order, or of all the orders that an import booked. */
export function ShareOrdersButton({ recordId }: { recordId: number }) {
  return <ShareButton recordId={recordId} choose={chooseForOrders} />;
}

/** A delivery's lines and costs, to check against the invoice. */
export function ShareDeliveryButton({ recordId }: { recordId: number }) {
  return <ShareButton recordId={recordId} choose={async () => 'received'} />;
}
