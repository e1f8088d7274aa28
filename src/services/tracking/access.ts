/** How far the device lets the app track. */
export type Access = 'full' | 'whileOpen' | 'approximate' | 'switchedOff' | 'unasked' | 'denied';

export const allowsTracking = (access: Access): boolean =>
  access === 'full' || access === 'whileOpen' || access === 'approximate';

export const isPermitted = (access: Access): boolean => access !== 'unasked' && access !== 'denied';
