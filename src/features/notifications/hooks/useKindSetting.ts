import { useMutation } from '@tanstack/react-query';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type {
  NotificationKind,
  NotificationSettings,
} from '../domain/notifications';

/** Returns the props of a switch that shows its new value at once, and reverts if saving fails. */
export function useKindSetting(
  kind: NotificationKind,
  settings: NotificationSettings,
) {
  const write = useApiWrite();
  const showError = useErrorToast();
  const { mutate, isPending, variables } = useMutation({
    // Quick presses are sent in order.
    scope: { id: `notification-kind/${kind}` },
    mutationFn: (isEnabled: boolean) =>
      write(['notification'], api =>
        api.PATCH('/notification-settings/kinds', {
          body: { kind, isEnabled },
        }),
      ),
    onError: showError,
  });
  return {
    value: isPending ? variables : !settings.mutedKinds.includes(kind),
    onChange: (isEnabled: boolean) => mutate(isEnabled),
  };
}
