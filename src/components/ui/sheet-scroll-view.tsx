import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Room for a field's error message. */
const FOCUSED_FIELD_OFFSET = 32;

/** A sheet's body. The keyboard shrinks it, after which iOS does not reveal the focused field. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleHeightRef = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback does not run for a field outside this sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const hiddenHeight = top + height + FOCUSED_FIELD_OFFSET - visibleHeightRef.current;
          if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeight });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        visibleHeightRef.current = nativeEvent.layout.height;
      }}
      className="shrink grow-0"
    >
      <View ref={contentRef} className="gap-3 px-4 pb-1">
        {children}
      </View>
    </ScrollView>
  );
}
