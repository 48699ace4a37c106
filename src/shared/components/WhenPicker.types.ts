export interface WhenPickerProps {
  mode: 'date' | 'time';
  /** Names the button and its sheet. */
  label: string;
  /** Where the picker opens: `YYYY-MM-DD` or `HH:MM`, local. Opening it chooses nothing. */
  start: string;
  /** Gives the choice in the same form. */
  onPick(value: string): void;
}

export const PICKER_ICONS = { date: 'calendar-month-outline', time: 'clock-outline' } as const;
