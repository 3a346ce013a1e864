export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { small: 12, control: 16, card: 20, sheet: 24, full: 999 } as const;

export const SIZE = { touchTarget: 44, control: 52, iconTile: 40 } as const;

export const DURATION_MS = { fast: 200, normal: 300, pulse: 800, toast: 3000 } as const;

export const CARD_SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' } as const;
