import { colors } from './palette';

/**
 * By shape, with areas the quietest, so that pins stand out. None is a status colour, so that an object is
 * never taken for a task.
 */
export const layerColors = {
  point: ['#00838F', '#D6249F', '#8A8400', '#546E7A', '#7986CB', '#8D6E63'],
  line: ['#78909C', '#2B8CC4', '#B8860B', '#C2579A', '#26897E', '#7E6BC4'],
  polygon: ['#A1887F', '#7986CB', '#7C9442', '#C2739F', '#4A9A94', '#B8860B'],
} as const;

export const markColors = {
  media: colors.amber,
  worker: colors.primaryDark,
  me: '#2196F3',
  chosen: colors.text,
  place: colors.primary,
} as const;
