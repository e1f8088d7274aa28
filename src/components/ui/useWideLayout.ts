import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

/** True where the window has room for two panes. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
