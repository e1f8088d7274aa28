import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconButton, Text } from '../ui';

interface Props {
  title: string;
  caption?: string;
  captionColor?: string;
  /** A button beside the title, where a small phone still has room for it. */
  action?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

export function CardFrame({ title, caption, captionColor, action, onClose, children }: Props) {
  return (
    <>
      <View style={styles.head}>
        <View style={styles.words}>
          {caption ? (
            <Text variant="overline" tone="muted" color={captionColor} numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
          <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
            {title}
          </Text>
        </View>
        {action}
        <IconButton icon="close" label="Close card" onPress={onClose} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingLeft: space.md,
    paddingTop: space.sm + space.xs,
    paddingBottom: space.xs,
  },
  words: { flex: 1 },
  body: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm + space.xs },
});
