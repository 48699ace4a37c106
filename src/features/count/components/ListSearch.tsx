import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/shared/components/Field';
import { useCramped } from '@/shared/components/KeyboardRoom';

interface Props {
  value: string;
  onChange(text: string): void;
  accessory: ReactNode;
}

/** While figures are being typed on a short screen, the search gives its room to the lots. */
export function ListSearch({ value, onChange, accessory }: Props) {
  const [focused, setFocused] = useState(false);
  const hidden = useCramped() && !focused && value === '';
  return (
    <View style={{ display: hidden ? 'none' : 'flex' }}>
      <SearchField
        label="Search the list"
        placeholder="Item or lot"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        accessory={accessory}
      />
    </View>
  );
}
