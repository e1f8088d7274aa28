import { colors } from './palette';

/** None is a status colour, so that an object is never taken for a task. */
export const layerColors = ['#00838F', '#D6249F', '#8A8400', '#546E7A', '#7986CB', '#A1887F'] as const;

export const markColors = {
  media: colors.amber,
  worker: colors.primaryDark,
  me: '#2196F3',
  chosen: colors.text,
  place: colors.primary,
} as const;
