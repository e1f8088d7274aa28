import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface OverlayProps {
  title: string;
  /** Asked for by the back button, Escape, a tap outside and the close button. */
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view beneath the content. */
  actions?: ReactNode;
  /** False for content that brings its own list: the panel is then tall and has no padding. */
  scroll?: boolean;
  /** For content that needs room at a desk, such as a map. */
  wide?: boolean;
  testID?: string;
}

interface Props extends OverlayProps {
  docked?: boolean;
  closeButton?: boolean;
  /** Modals that open above this one. iOS shows them only from inside it. */
  above?: ReactNode;
}

/** The panel over a dimmed screen that dialogs and sheets share. */
export function Overlay({
  title,
  onClose,
  children,
  actions,
  scroll = true,
  wide,
  docked,
  closeButton,
  above,
  testID,
}: Props) {
  const insets = useSafeAreaInsets();
  // A browser's Back button can change the screen beneath an open panel.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => onClose()), [screen, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // iOS does not show a modal while the last one is still fading out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.stage,
            docked ? styles.stageDocked : [styles.stageCentred, { paddingBottom: insets.bottom + space.md }],
            { paddingTop: insets.top + space.md },
          ]}
        >
          <View
            testID={testID}
            style={[
              styles.panel,
              docked && [styles.docked, { paddingBottom: insets.bottom }],
              wide && styles.wide,
              !scroll && styles.tall,
            ]}
          >
            <View style={[styles.head, closeButton && styles.headWithButton]}>
              <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                {title}
              </Text>
              {closeButton && (
                <IconButton icon="close" label="Close" color={colors.textMuted} onPress={onClose} />
              )}
            </View>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.stage}>{children}</View>
            )}
            {actions ? <View style={styles.actions}>{actions}</View> : null}
          </View>
          {/* Last, so that the browser's focus lands on the panel's first control. */}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={styles.backdrop}
          />
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  stage: { flex: 1 },
  stageCentred: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md },
  stageDocked: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  docked: { maxWidth: sizes.readable, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  wide: { maxWidth: sizes.readable },
  tall: { height: 620 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingBottom: space.sm },
  headWithButton: { paddingTop: space.sm, paddingRight: space.sm, paddingBottom: space.xs },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    paddingTop: space.sm,
  },
});
