/** Twenty sheets. A phone lays the whole PDF out in memory. */
export const MAX_LABELS = 480;
