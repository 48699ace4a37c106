/** A soft fill, with `ink` as the text on it. `ink` is also readable on a page or a card. */
export interface Tint {
  soft: string;
  ink: string;
}

export interface Hue extends Tint {
  /** Headers and main buttons, under `FIXED.white` text. */
  gradient: readonly [string, string];
  page: string;
}

/** One hue per section. Selling is emerald and buying is orange. */
export type HueName = 'indigo' | 'sky' | 'emerald' | 'orange' | 'violet' | 'slate' | 'blue';

/** `danger` is red, and only for errors and expired stock. */
export type Tone = 'danger' | 'warning' | 'good' | 'neutral';

export interface Theme {
  appearance: 'light' | 'dark';
  color: {
    text: string;
    secondary: string;
    placeholder: string;
    /** The edge of a control. */
    outline: string;
    /** The edge of a card, and the line between rows. */
    hairline: string;
    /** Cards, fields and sheets. It is also the text on a fill of `ink`. */
    surface: string;
    toast: string;
  };
  hues: Record<HueName, Hue>;
  tones: Record<Tone, Tint>;
}

export const LIGHT: Theme = {
  appearance: 'light',
  color: {
    text: '#0F172A',
    secondary: '#475569',
    placeholder: '#64748B',
    outline: '#8291A7',
    hairline: '#E2E8F0',
    surface: '#FFFFFF',
    toast: '#0F172A',
  },
  hues: {
    indigo: { gradient: ['#4F46E5', '#4338CA'], soft: '#E0E7FF', ink: '#4338CA', page: '#F6F7FB' },
    sky: { gradient: ['#0277B6', '#075985'], soft: '#DBF0FE', ink: '#075985', page: '#F3F9FD' },
    emerald: { gradient: ['#04835E', '#066A4E'], soft: '#D1FAE5', ink: '#047857', page: '#F4FAF7' },
    orange: { gradient: ['#C45500', '#B04C00'], soft: '#FFE8D1', ink: '#A34700', page: '#FFF9F4' },
    violet: { gradient: ['#8B3FD9', '#6B21A8'], soft: '#F0E4FF', ink: '#6B21A8', page: '#FAF7FD' },
    slate: { gradient: ['#475569', '#1E293B'], soft: '#E2E8F0', ink: '#334155', page: '#F6F8FA' },
    blue: { gradient: ['#2563EB', '#1D4ED8'], soft: '#DBEAFE', ink: '#1D4ED8', page: '#F5F8FD' },
  },
  tones: {
    danger: { ink: '#BE123C', soft: '#FFE4E6' },
    warning: { ink: '#92400E', soft: '#FEF3C7' },
    good: { ink: '#047857', soft: '#D1FAE5' },
    neutral: { ink: '#475569', soft: '#F1F5F9' },
  },
};

export const DARK: Theme = {
  appearance: 'dark',
  color: {
    text: '#F1F5F9',
    secondary: '#B4C0D1',
    placeholder: '#94A3B8',
    outline: '#6B7A92',
    hairline: '#2B3648',
    surface: '#182130',
    toast: '#334155',
  },
  hues: {
    indigo: { gradient: ['#4840CF', '#312E81'], soft: '#2B2D63', ink: '#B4BEFD', page: '#0D111D' },
    sky: { gradient: ['#0369A1', '#0C4A6E'], soft: '#113A55', ink: '#7DD3FC', page: '#0A121B' },
    emerald: { gradient: ['#047857', '#064E3B'], soft: '#0F3D33', ink: '#6EE7B7', page: '#0A1416' },
    orange: { gradient: ['#B85000', '#8F3E00'], soft: '#472A13', ink: '#FDBA74', page: '#131113' },
    violet: { gradient: ['#7A30C6', '#581C87'], soft: '#3A2560', ink: '#D8B4FE', page: '#110F1C' },
    slate: { gradient: ['#475569', '#293548'], soft: '#2F3B4F', ink: '#CBD5E1', page: '#0D121B' },
    blue: { gradient: ['#2158D6', '#1E3A8A'], soft: '#1B3160', ink: '#9CC8FD', page: '#0B111D' },
  },
  tones: {
    danger: { ink: '#FDA4AF', soft: '#4C1A29' },
    warning: { ink: '#FCD34D', soft: '#403214' },
    good: { ink: '#6EE7B7', soft: '#0F3D33' },
    neutral: { ink: '#B4C0D1', soft: '#273244' },
  },
};

/** For what lies on a gradient, a toast or the camera's picture, which are dark in both appearances. */
export const FIXED = {
  white: '#FFFFFF',
  night: '#0F172A',
  link: '#BAE6FD',
  glass: 'rgba(255,255,255,0.18)',
  scrim: 'rgba(2,6,23,0.6)',
} as const;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48, vast: 64 } as const;
export const ROUND = { control: 12, card: 16, panel: 24, full: 999 } as const;
export const SIZE = { badge: 36, target: 44, control: 52, page: 640 } as const;
/** Buttons and chips grow only to `control`, and text that never scrolls away to `pinned`, to leave room for the rest. From `stacked` on, rows stack. */
export const TEXT_SCALE = { control: 1.4, pinned: 1.3, stacked: 1.5 } as const;
export const FONT = { regular: 'Figtree_400Regular', semibold: 'Figtree_600SemiBold', bold: 'Figtree_700Bold' } as const;
export const SHADOW = { card: '0 4px 12px rgba(15,23,42,0.05)', raised: '0 6px 20px rgba(15,23,42,0.14)' } as const;
