export const LABELS_LOOK = { hue: 'sky', icon: 'qrcode', title: 'Labels' } as const;
