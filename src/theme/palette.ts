export const colors = {
  primary: '#1B5E20',
  primaryLight: '#388E3C',
  primaryDark: '#0D3B0F',
  primaryPale: '#E8F5E9',
  amber: '#F9A825',
  page: '#F5F5F5',
  surface: '#FFFFFF',
  text: '#212121',
  textMuted: '#616161',
  textInverse: '#FFFFFF',
  border: '#E0E0E0',
  /** The outline of a control, at 3:1 on white and on the page. */
  outline: '#8A8A8A',
  // Each of these is readable as text on white, on the page and on its own tint.
  success: '#276E2B',
  warning: '#A04A00',
  error: '#C62828',
  info: '#1565C0',
  purple: '#6A1B9A',
  /** For fills and stripes only: too light for text. */
  warningFill: '#F57F17',
  mapLand: '#F8F4F0',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

/** One colour per status, the same on badge, stripe, pin and chart. */
export const statusColors = {
  new: colors.info,
  accepted: colors.purple,
  inProgress: colors.warning,
  done: colors.success,
  rejected: colors.error,
  cancelled: colors.textMuted,
} as const;

export const roleColors = {
  worker: colors.info,
  dispatcher: colors.purple,
  orgAdmin: colors.warning,
  admin: colors.error,
  sysAdmin: colors.primaryDark,
} as const;

export const landscapeColors = {
  skyTop: '#1F6F78',
  skyLow: '#F3D98B',
  farHills: '#5E9C76',
  midHills: '#3F8550',
  field: '#2B7036',
  track: '#D9C48F',
} as const;

/** 12% of a `#RRGGBB` colour on white. Opaque, so that its contrast holds on any ground. */
export function tint(color: string): string {
  // The dark orange of warning text would fade to beige.
  const base = color === colors.warning ? colors.warningFill : color;
  const channels = [1, 3, 5].map((at) =>
    Math.round(255 - 0.12 * (255 - parseInt(base.slice(at, at + 2), 16))),
  );
  return `#${channels.map((value) => value.toString(16)).join('')}`;
}
