import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonRow } from './ButtonRow';
import { useBottomInset } from './hooks/useBottomInset';

const VERTICAL_PADDING = 12;

interface Props {
  /** Rows above the buttons, such as subtotals. */
  summary?: ReactNode;
  /** Left of the buttons, such as a Figure with the total. Above them when both do not fit. */
  leading?: ReactNode;
  /** Buttons, which share the width. Put the primary one last. */
  children?: ReactNode;
}

export function FooterBar({ summary, leading, children }: Props) {
  const paddingBottom = Math.max(useBottomInset(), VERTICAL_PADDING);
  return (
    <View
      className="gap-2 border-t border-border bg-card px-5 pt-3"
      style={{ paddingBottom }}
    >
      {summary}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        {leading ? (
          <View className="min-w-[40%] max-w-full">{leading}</View>
        ) : null}
        <View className="grow basis-32">
          <ButtonRow>{children}</ButtonRow>
        </View>
      </View>
    </View>
  );
}
