import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../errors/useErrorToast';
import { useCommonText } from '../locales';
import { useConfirmation } from '../ui/useConfirmation';

/** Returns a function that asks `question`, runs `deleteRecord` and leaves the screen. */
export function useDeletion() {
  const t = useCommonText();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const showError = useErrorToast();

  function leaveScreen() {
    // If the user has already left, `goBack` would close another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return async function confirmDeletion(
    question: { title: string; message?: string },
    deleteRecord: () => Promise<unknown>,
  ) {
    const isConfirmed = await confirm({
      ...question,
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord().then(leaveScreen, showError);
    }
  };
}
