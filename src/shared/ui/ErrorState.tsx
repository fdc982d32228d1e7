import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ButtonProps } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import type { IllustrationName } from './Illustration';
import { useUiText } from './locales';

interface Props
  extends Pick<EmptyStateProps, 'title' | 'message' | 'isCompact'> {
  /** Adds the Retry button. */
  onRetry?: () => unknown;
  /** Another way forward, such as going back. */
  action?: ButtonProps;
  /** Use `lock` for a forbidden record and `search` for a missing one. */
  illustration?: IllustrationName;
}

export function ErrorState({
  onRetry,
  action,
  illustration = 'error',
  ...stateProps
}: Props) {
  const t = useUiText();
  return (
    <EmptyState
      {...stateProps}
      illustration={illustration}
      actions={[
        onRetry && { label: t('retry'), icon: RotateCw, onPress: onRetry },
        action,
      ]}
    />
  );
}
