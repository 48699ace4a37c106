import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button, IconButton } from './Button';
import { Sheet } from './Sheet';
import { PICKER_ICONS, type WhenPickerProps } from './WhenPicker.types';

/** A round button that opens the system's date or time picker. */
export function WhenPicker({ mode, label, start, onPick }: WhenPickerProps) {
  const [shown, setShown] = useState<Date | null>(null);
  const close = () => setShown(null);
  const open = () => {
    // Android's picker is the system's own dialog, and no sheet.
    if (Platform.OS === 'android') Keyboard.dismiss();
    setShown(dayjs(mode === 'date' ? `${start}T12:00` : `${dayjs().format('YYYY-MM-DD')}T${start}`).toDate());
  };
  // The picker gives an instant on the local calendar; its UTC form can be another day.
  const pick = (instant: Date) => {
    close();
    onPick(dayjs(instant).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'));
  };
  return (
    <>
      <IconButton icon={PICKER_ICONS[mode]} label={label} onPress={open} />
      {shown &&
        (Platform.OS === 'android' ? (
          <DateTimePicker mode={mode} value={shown} onValueChange={(_, instant) => pick(instant)} onDismiss={close} />
        ) : (
          <Sheet title={label} onClose={close} footer={<Button label="Done" onPress={() => pick(shown)} />}>
            <DateTimePicker mode={mode} value={shown} display="spinner" onValueChange={(_, instant) => setShown(instant)} />
          </Sheet>
        ))}
    </>
  );
}
