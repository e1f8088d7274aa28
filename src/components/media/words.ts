import type { Media } from '../../../domain';
import { colors } from '../../theme';
import { formatShortDay, formatTime, toDayString } from '../../utils/dates';

export const UPLOAD_STATES = {
  pending: { label: 'Waiting to send', icon: 'clock-outline', color: colors.warning },
  uploading: { label: 'Sending', icon: 'cloud-upload-outline', color: colors.info },
  done: { label: 'Sent', icon: 'check', color: colors.success },
  failed: { label: 'Not sent', icon: 'alert-circle-outline', color: colors.error },
} as const;

export const nounOf = ({ type }: Pick<Media, 'type'>): string => (type === 'photo' ? 'Photo' : 'Video');

/** The time, with its day unless that is today. A narrow tile breaks it after the day. */
export function whenOf({ takenAt }: Media): string {
  const time = formatTime(takenAt).replace(/\s/g, '\u00A0');
  return toDayString(takenAt) === toDayString() ? time : `${formatShortDay(takenAt)}, ${time}`;
}
