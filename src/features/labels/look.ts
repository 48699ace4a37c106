export const LABELS_BANNER = { hue: 'sky', icon: 'qrcode', title: 'Labels' } as const;
