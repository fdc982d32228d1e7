import { createContext, useRef, type RefObject } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

const FIELD_MARGIN = 12;

/** A text field stores its container here while it has focus. */
export const FocusedFieldContext = createContext<RefObject<View | null> | null>(
  null,
);

/** Keeps the focused field visible when the keyboard shrinks the viewport. */
export function FieldScrollView({
  children,
  ...scrollViewProps
}: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedField(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minimumOffset = top + height + FIELD_MARGIN - viewportHeight;
        if (minimumOffset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({
            y: minimumOffset,
            animated: false,
          });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={scrollToFocusedField}
      contentContainerClassName="grow"
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} className="grow">
        <FocusedFieldContext value={focusedFieldRef}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
