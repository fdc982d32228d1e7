import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useBottomInset } from './hooks/useBottomInset';
import { KeyboardBar } from './keyboard/KeyboardBar';
import { ScrollBody } from './ScrollBody';

interface Props {
  /** A TabHeader or StackHeader, and whatever else stays above the body. */
  header?: ReactNode;
  /** A FooterBar. It stays above the keyboard. */
  footer?: ReactNode;
  /** A QuickActionButton. */
  quickAction?: ReactNode;
  /**
   * `scroll` and `fixed` add the gutter and the gap between children.
   * `list` adds neither, for a PagedList or ScrollBody, which have their own.
   */
  body?: 'scroll' | 'fixed' | 'list';
  /** Pull to refresh for a `scroll` body. Return the promise of the refetch. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The app root applies the top safe area. */
export function Screen({
  header,
  footer,
  quickAction,
  body = 'scroll',
  onRefresh,
  children,
}: Props) {
  const bottomInset = useBottomInset();
  const bodyStyle = { paddingBottom: footer ? 0 : bottomInset };
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.fill}
      >
        {header}
        <View className="flex-1" style={bodyStyle}>
          <View className="flex-1">
            {body === 'scroll' && (
              <ScrollBody
                onRefresh={onRefresh}
                hasQuickAction={Boolean(quickAction)}
              >
                {children}
              </ScrollBody>
            )}
            {body === 'fixed' && (
              <View className="flex-1 gap-3 px-5 pb-3 pt-1">{children}</View>
            )}
            {body === 'list' && children}
            {quickAction}
          </View>
        </View>
        {footer}
        <KeyboardBar />
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
