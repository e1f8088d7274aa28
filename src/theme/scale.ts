export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radius = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const sizes = {
  /** The smallest thing that a thumb can hit. */
  touch: 44,
  control: 48,
  stripe: 4,
  thumbnail: 100,
  dialog: 440,
  /** A column of content is never wider than this. */
  readable: 720,
  /** The width of a page in two columns. */
  spread: 1120,
  /** From this window width on, a screen may show two panes. */
  wide: 900,
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.2)' },
} as const;

/** Weight comes from the family: `fontWeight` on a bundled font falls back to the system's on Android. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  // Mobile Safari zooms the page when a smaller input takes focus.
  input: { fontFamily: fonts.regular, fontSize: 16 },
} as const;
