import { router } from 'expo-router';
import { useState } from 'react';

import { MAX_NAME_LENGTH } from '@/config/limits';
import { useSettings } from '@/providers/CalendarProvider';
import { useStoreSettings } from '@/providers/settings';
import { Button } from '@/shared/components/Button';
import { Field } from '@/shared/components/Field';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { cleanLine } from '@/shared/utils/text';

function ShopNameSheet({ current, onClose }: { current: string; onClose(): void }) {
  const store = useStoreSettings();
  const [typed, setTyped] = useState(current);
  const close = useSheetGuard(typed !== current, onClose);
  const save = useAction(() => store({ shopName: cleanLine(typed) || null }).then(onClose));
  return (
    <Sheet title="Your shop" onClose={close} footer={<Button label="Save" busy={save.busy} onPress={save.run} />}>
      <Field
        autoFocus
        label="Shop name"
        hint="Printed at the top of your delivery notes."
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        error={save.error}
        onChangeText={(text) => {
          setTyped(text);
          save.clear();
        }}
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}

export function ShopSettings() {
  const { shopName } = useSettings();
  const [open, setOpen] = useState(false);
  return (
    <Card flush>
      <Row icon="storefront-outline" title="Shop name" meta={shopName ?? 'For delivery notes'} onPress={() => setOpen(true)} />
      <Row
        icon="account-multiple-outline"
        title="Customers and suppliers"
        meta="Rename, merge, or set a minimum shelf life"
        onPress={() => router.push('/parties')}
      />
      {open && <ShopNameSheet current={shopName ?? ''} onClose={() => setOpen(false)} />}
    </Card>
  );
}
