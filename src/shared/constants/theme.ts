export interface Hue {
  gradient: readonly [string, string];
  /** A soft fill, with `ink` as the text on it. */
  soft: string;
  ink: string;
  page: string;
}

/** One hue per section. Every pair of text and fill here has a contrast of 4.5 or more. */
export const HUES = {
  indigo: { gradient: ['#4F46E5', '#4338CA'], soft: '#E0E7FF', ink: '#4338CA', page: '#F6F7FB' },
  sky: { gradient: ['#0369A1', '#075985'], soft: '#BAE6FD', ink: '#075985', page: '#F3F9FD' },
  emerald: { gradient: ['#047857', '#065F46'], soft: '#D1FAE5', ink: '#047857', page: '#F4FAF7' },
  orange: { gradient: ['#C2410C', '#9A3412'], soft: '#FFE0CC', ink: '#9A3412', page: '#FFF9F4' },
  blue: { gradient: ['#2563EB', '#1D4ED8'], soft: '#DBEAFE', ink: '#1D4ED8', page: '#F5F8FD' },
} as const satisfies Record<string, Hue>;

export type HueName = keyof typeof HUES;

export const TONES = {
  danger: { ink: '#BE123C', soft: '#FFE4E6' },
  warning: { ink: '#92400E', soft: '#FEF3C7' },
  good: { ink: '#047857', soft: '#D1FAE5' },
  neutral: { ink: '#475569', soft: '#F1F5F9' },
} as const;

export type Tone = keyof typeof TONES;

export const COLOR = {
  text: '#0F172A',
  secondary: '#475569',
  placeholder: '#64748B',
  outline: '#94A3B8',
  hairline: '#E2E8F0',
  white: '#FFFFFF',
  glass: 'rgba(255,255,255,0.18)',
  scrim: 'rgba(15,23,42,0.5)',
} as const;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48, vast: 64 } as const;
export const ROUND = { control: 12, card: 16, panel: 24, full: 999 } as const;
export const SIZE = { badge: 36, target: 44, control: 52, page: 640 } as const;
/** Text that never scrolls away grows only to `pinned`, so as to leave room for the rest. From `stacked` on, rows stack. */
export const TEXT_SCALE = { pinned: 1.3, stacked: 1.5 } as const;
export const FONT = { regular: 'Figtree_400Regular', semibold: 'Figtree_600SemiBold', bold: 'Figtree_700Bold' } as const;
export const SHADOW = { card: '0 4px 12px rgba(15,23,42,0.05)', raised: '0 6px 20px rgba(15,23,42,0.14)' } as const;
