import { useState } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/shared/components/Field';
import { useCramped } from '@/shared/components/KeyboardRoom';

/** While figures are being typed on a short screen, the search gives its room to the lots. */
export function SheetSearch({ value, onChange }: { value: string; onChange(text: string): void }) {
  const [focused, setFocused] = useState(false);
  const hidden = useCramped() && !focused && value === '';
  return (
    <View style={{ display: hidden ? 'none' : 'flex' }}>
      <SearchField
        label="Search the sheet"
        placeholder="Item, barcode or lot"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}
