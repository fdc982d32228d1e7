import { Component, type ReactNode } from 'react';
import { ErrorState } from '../shared/ui/ErrorState';
import { Screen } from '../shared/ui/Screen';
import { useAppText } from './locales';

/** Replaces `children` after a render error, which would otherwise terminate a release build. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const t = useAppText();
  return (
    <Screen>
      <ErrorState
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
