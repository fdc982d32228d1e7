import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useCommonText } from '../../../shared/locales';
import { useConfirm } from '../../../shared/ui/useConfirm';

/** Returns a function that asks `title`, runs `deleteRecord` and leaves the screen. */
export function useDeletion() {
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  return async (title: string, deleteRecord: () => Promise<unknown>) => {
    if (
      await confirm({
        title,
        confirmLabel: tCommon('delete'),
        isDestructive: true,
      })
    ) {
      await deleteRecord().then(() => navigation.goBack(), showError);
    }
  };
}
