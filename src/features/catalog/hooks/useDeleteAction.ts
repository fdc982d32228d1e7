import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useCommonText } from '../../../shared/locales';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useCatalogText } from '../locales';

interface Options {
  message: string;
  deleteRecord: () => Promise<unknown>;
  allowLeave: () => void;
}

/** Returns a function that confirms by `name`, deletes the form's record and leaves the form. */
export function useDeleteAction({
  message,
  deleteRecord,
  allowLeave,
}: Options) {
  const t = useCatalogText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();

  return async function confirmDeletion(name: string) {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message,
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord().then(() => {
        allowLeave();
        navigation.goBack();
      }, showError);
    }
  };
}
