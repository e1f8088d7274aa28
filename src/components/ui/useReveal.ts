import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';
import { space } from '../../theme';

/** Gives the ref by which a part is scrolled to. */
export type MarkPart = (key: string) => (view: View | null) => void;

/** Scrolls a Page to one of its parts. `content` is the ref of the view that fills the page. */
export function useReveal() {
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [parts] = useState(() => new Map<string, View | null>());

  const mark: MarkPart = (key) => (view) => void parts.set(key, view);

  function reveal(key: string) {
    Keyboard.dismiss();
    // Measured when needed, since the web reports no layout for a part that only moved; and a frame later,
    // once the messages that came with it have taken their room.
    requestAnimationFrame(() => {
      if (content.current)
        parts
          .get(key)
          ?.measureLayout(content.current, (_x, y) =>
            page.current?.scrollTo({ y: Math.max(0, y - space.xl) }),
          );
    });
  }
  return { page, content, mark, reveal };
}
