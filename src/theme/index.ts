export * from './colors';
export * from './themedStyles';
export * from './tokens';
export * from './typography';
