import { useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../theme/sizes';
import { FocusedField, type Field } from './form/focusedField';

/** A scrolling area that keeps the focused field in view when the keyboard takes its room. */
export function FormScroll({ inside, children }: PropsWithChildren<{ inside: StyleProp<ViewStyle> }>) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const focused = useRef<Field>(null);
  const scrolledDp = useRef(0);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_x, topDp, _width, heightDp) => {
      const y = Math.min(topDp, topDp + heightDp + SPACE.sm - layout.height);
      if (y > scrolledDp.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={reveal}
      onScroll={({ nativeEvent }) => (scrolledDp.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <View ref={content} collapsable={false} style={inside}>
        <FocusedField value={focused}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}
