import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

// Leaves room for the field's error line, and for the bottom inset that the keyboard covers.
const INPUT_CLEARANCE = 48;

/** Keeps its focused text input in view when the keyboard reduces its height, which iOS does not do by itself. */
export function FormScrollView(props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!contentRef.current) return;
    // measureLayout does not call back for an input outside the content, such as one on another screen.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offset = top + height + INPUT_CLEARANCE - viewport.height;
      // In an input taller than the viewport, the system follows the caret.
      if (offset > viewport.offset && height < viewport.height) {
        scrollViewRef.current?.scrollTo({ y: Math.min(offset, top) });
      }
    });
  }, []);

  // iOS resizes the view before this event, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      // A keyboard can then scroll content that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        if (Keyboard.isVisible()) revealFocusedInput();
      }}
    />
  );
}
