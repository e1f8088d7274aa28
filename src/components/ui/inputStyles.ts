import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, typography } from '../../theme';

/** The white box that text inputs, pickers and the search box share. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.page },
  text: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm + space.xs,
  },
});
