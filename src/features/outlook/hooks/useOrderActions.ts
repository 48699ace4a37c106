import { router } from 'expo-router';
import { useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { shareText } from '@/services/shareText';
import { ask, attempt } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { setOrderQuantities } from '@/stock/commands/marks';

import { orderedQty } from '../data/toOrder.repository';
import { orderText, type Order } from '../orderSharing';

export function useOrderActions() {
  const ledger = useLedger();
  /** The order that is being shared as a spreadsheet. */
  const [workbookOrder, setWorkbookOrder] = useState<Order | null>(null);

  const share = (order: Order) =>
    attempt('The order was not shared', async () => {
      const form = await ask({
        title: 'Share the order',
        message: 'Its quantities are kept until the goods come.',
        choices: [
          { value: 'text', label: 'As text' },
          { value: 'xlsx', label: 'As xlsx' },
        ],
      });
      if (!form) return;
      const quantities = order.lines.map((line) => ({ itemId: line.itemId, qty: orderedQty(line) }));
      await setOrderQuantities(ledger, quantities);
      if (form === 'xlsx') setWorkbookOrder(order);
      else if ((await shareText(orderText(order))) === 'copied') toast('The order is copied. Paste it into a message.');
    });

  function receive({ supplier, lines }: Order) {
    const params = { party: supplier ?? undefined, lines: lines.map((line) => `${line.itemId}:${orderedQty(line)}`).join(',') };
    router.push({ pathname: '/receive', params });
  }

  return { share, receive, workbookOrder, closeWorkbook: () => setWorkbookOrder(null) };
}
