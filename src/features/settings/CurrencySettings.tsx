import { useState } from 'react';

import { useSettings } from '@/providers/CalendarProvider';
import { useMoney, useStoreSettings } from '@/providers/settings';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { accepted } from '@/stock/refusal';
import { readCurrency } from '@/stock/rules/money';

const COMMON = ['EUR', 'USD', 'GBP', 'KRW', 'JPY', 'INR', 'CAD', 'AUD', 'CHF'];
const OPTIONS = [{ value: '', label: 'None' }, ...COMMON.map((code) => ({ value: code, label: code }))];

function CurrencySheet({ current, onClose }: { current: string; onClose(): void }) {
  const store = useStoreSettings();
  const [typed, setTyped] = useState(COMMON.includes(current) ? '' : current);
  const choose = useAction(async (text: string) => store({ currency: accepted(readCurrency(text)) }).then(onClose));

  return (
    <Sheet title="Currency" onClose={onClose}>
      <Txt variant="meta">Costs and values are shown in it. Changing it converts nothing.</Txt>
      <ChipChoice label="Currency" options={OPTIONS} value={current} onChange={choose.run} />
      <Field
        label="Another currency’s code"
        autoCapitalize="characters"
        maxLength={3}
        value={typed}
        error={choose.error}
        onChangeText={(text) => {
          setTyped(text);
          choose.clear();
        }}
      />
      <Button label="Use this code" disabled={typed.trim() === ''} onPress={() => choose.run(typed)} />
    </Sheet>
  );
}

export function CurrencySettings() {
  const { currency } = useSettings();
  const money = useMoney();
  const [open, setOpen] = useState(false);
  return (
    <Card flush>
      <Row
        icon="cash"
        title="Currency"
        meta={currency ? `${currency}, as in ${money.cost(12.5)}` : 'None chosen'}
        onPress={() => setOpen(true)}
      />
      {open && <CurrencySheet current={currency ?? ''} onClose={() => setOpen(false)} />}
    </Card>
  );
}
