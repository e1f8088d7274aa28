import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the text or control around it carries the meaning. */
export function Icon({ name, size = 20, color = colors.textMuted }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
