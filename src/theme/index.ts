export * from './palette';
export * from './scale';
export * from './useAppFonts';
