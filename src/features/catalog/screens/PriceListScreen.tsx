import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { QueryList } from '../../../shared/components/QueryList';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useSpreadsheetExport } from '../../../shared/hooks/useSpreadsheetExport';
import { useCommonText } from '../../../shared/locales';
import type { ScreenProps } from '../../../shared/navigation/types';
import { PriceItemFilters } from '../../../shared/pickers/prices/PriceItemFilters';
import { usePriceItemSearch } from '../../../shared/pickers/prices/usePriceItemSearch';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { IconButton } from '../../../shared/ui/IconButton';
import { QuickActionButton } from '../../../shared/ui/QuickActionButton';
import { Screen } from '../../../shared/ui/Screen';
import { Spinner } from '../../../shared/ui/Spinner';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { PriceItemRow } from '../components/PriceItemRow';
import { useCatalogText } from '../locales';

export function PriceListScreen({ navigation }: ScreenProps<'PriceList'>) {
  const t = useCatalogText();
  const tCommon = useCommonText();
  const search = usePriceItemSearch();
  const menu = useDisclosure();
  const { startExport, isExporting } = useSpreadsheetExport(
    '/exports/price-list',
  );
  const count = search.categories.reduce(
    (sum, { itemCount }) => sum + itemCount,
    0,
  );
  const hasActions = !search.hasNoItems;

  const addAction = {
    icon: Plus,
    label: t('prices.add'),
    onPress: () => navigation.navigate('PriceItemForm'),
  };
  const importAction = {
    icon: FileSpreadsheet,
    label: t('prices.import'),
    onPress: () => navigation.navigate('Import', { target: 'prices' }),
  };

  return (
    <Screen
      body="list"
      header={
        <>
          <StackHeader
            title={t('prices.title')}
            subtitle={count > 0 ? t('itemCount', { count }) : undefined}
            trailing={isExporting && <Spinner />}
            actions={
              hasActions && (
                <IconButton
                  icon={Ellipsis}
                  label={tCommon('moreActions')}
                  isDisabled={isExporting}
                  onPress={menu.open}
                />
              )
            }
          />
          <View className="px-5 pb-1">
            <PriceItemFilters search={search} />
          </View>
        </>
      }
      quickAction={hasActions && <QuickActionButton {...addAction} />}
    >
      <QueryList
        query={search.query}
        layout="grouped"
        isFiltered={search.isFiltered}
        hasQuickAction={hasActions}
        renderItem={item => (
          <PriceItemRow
            item={item}
            onPress={() =>
              navigation.navigate('PriceItemForm', { priceItemId: item.id })
            }
          />
        )}
        empty={
          <EmptyState
            illustration="money"
            title={t('prices.emptyTitle')}
            message={t('prices.emptyMessage')}
            actions={[addAction, importAction]}
          />
        }
      />
      <ActionSheet
        {...menu.props}
        title={t('prices.title')}
        actions={[
          { ...importAction, description: t('prices.importDescription') },
          {
            icon: Share,
            label: t('prices.export'),
            description: t('prices.exportDescription'),
            onPress: startExport,
          },
        ]}
      />
    </Screen>
  );
}
