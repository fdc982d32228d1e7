import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useErrorToast } from '../errors/useErrorToast';
import { useApiWrite } from '../infrastructure/query/useApiWrite';

/** Has the server write a workbook, and opens it for sharing. */
export function useSpreadsheetExport(
  path: '/exports/company' | '/exports/price-list',
) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const { mutate, isPending } = useMutation({
    mutationFn: () => write([], api => api.POST(path)),
    onError: useErrorToast(),
  });

  function startExport() {
    // A callback of `mutate` does not run after the user has left the screen.
    mutate(undefined, {
      onSuccess: ({ key }) =>
        navigation.navigate('DocumentViewer', { mediaKey: key }),
    });
  }

  return { startExport, isExporting: isPending };
}
