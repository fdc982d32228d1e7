import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useCatalogText } from '../locales';

export function usePriceListExport() {
  const t = useCatalogText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const { mutate, isPending } = useMutation({
    mutationFn: () => write([], api => api.POST('/exports/price-list')),
    onError: useErrorToast(),
  });

  function exportPriceList() {
    // A callback of `mutate` does not run after the user has left the screen.
    mutate(undefined, {
      onSuccess: ({ key }) =>
        navigation.navigate('DocumentViewer', {
          mediaKey: key,
          title: t('prices.title'),
        }),
    });
  }

  return { exportPriceList, isExporting: isPending };
}
