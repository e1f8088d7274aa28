import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../theme';
import { useWideLayout } from './useWideLayout';

interface Props {
  children: ReactNode;
  /** Buttons for the fixed bar at the bottom. Give them `grow`. */
  actions?: ReactNode;
  /** False for a screen that brings its own list: the content then fills the height, with no padding. */
  scroll?: boolean;
  /** For a screen with nothing above it, which must clear the status bar itself. */
  topInset?: boolean;
  maxWidth?: number | '100%';
  refreshControl?: ScrollViewProps['refreshControl'];
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
  testID?: string;
}

export function Page({
  children,
  actions,
  scroll = true,
  topInset,
  maxWidth = sizes.readable,
  refreshControl,
  style,
  contentStyle,
  ref,
  testID,
}: Props) {
  const insets = useSafeAreaInsets();
  const wide = useWideLayout();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const contentBottom = actions ? 0 : bottom;
  const column = [styles.column, { maxWidth }];

  // KeyboardAvoidingView must be told how far headers and banners push it down the window.
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const measure = () => frame.current?.measureInWindow((_x, y) => setTop(y));

  return (
    <View
      ref={frame}
      onLayout={measure}
      testID={testID}
      style={[
        styles.page,
        { paddingTop: topInset ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right },
        style,
      ]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={ref}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            // Lets a keyboard scroll a page that holds no control.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={[
              column,
              styles.content,
              { paddingBottom: space.lg + contentBottom },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, { paddingBottom: contentBottom }, contentStyle]}>
            {children}
          </View>
        )}
        {actions ? (
          <View style={[styles.bar, { paddingBottom: bottom }]}>
            <View style={column}>
              <View style={[styles.actions, wide && styles.deskActions]}>{actions}</View>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.md, gap: space.md },
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
  deskActions: { width: sizes.dialog, alignSelf: 'flex-end' },
});
