import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

export const IsInButtonRowContext = createContext(false);

/** A row whose buttons share the width. A longer label gets more of it. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <IsInButtonRowContext value>
      <View className="flex-row gap-3">{children}</View>
    </IsInButtonRowContext>
  );
}
