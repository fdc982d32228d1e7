import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Option } from './Option';

export interface OptionStripProps<Value extends string, Extra = unknown> {
  options: readonly (Option<Value> & Extra)[];
  value: Value;
  onChange: (value: Value) => void;
}

interface Props {
  options: readonly Option[];
  value: string;
  children: ReactNode;
}

/** A horizontal strip that scrolls in proportion to the index of `value`, so that it stays visible. */
export function OptionScrollView({ options, value, children }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = Math.max(
    0,
    options.findIndex(option => option.value === value),
  );
  const overflowWidth =
    viewportWidth > 0 ? Math.max(0, contentWidth - viewportWidth) : 0;
  const scrollOffset =
    (overflowWidth * selectedIndex) / Math.max(1, options.length - 1);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
    >
      {children}
    </ScrollView>
  );
}
