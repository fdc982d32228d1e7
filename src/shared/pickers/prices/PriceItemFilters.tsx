import { View } from 'react-native';
import { useCommonText } from '../../locales';
import { FilterChips } from '../../ui/FilterChips';
import { SearchField } from '../../ui/SearchField';
import { usePricePickerText } from './locales';
import type { PriceItemSearch } from './usePriceItemSearch';

/** No category has a blank name. */
const ALL_CATEGORIES = '';

export function PriceItemFilters({ search }: { search: PriceItemSearch }) {
  const t = usePricePickerText();
  const tCommon = useCommonText();
  if (search.hasNoItems) {
    return null;
  }
  return (
    <View className="gap-2">
      <SearchField placeholder={t('search')} {...search.searchFieldProps} />
      <FilterChips
        accessibilityLabel={t('categories')}
        options={[
          { value: ALL_CATEGORIES, label: tCommon('all') },
          ...search.categories.map(({ name, itemCount }) => ({
            value: name,
            label: name,
            count: itemCount,
          })),
        ]}
        value={search.category ?? ALL_CATEGORIES}
        onChange={search.setCategory}
      />
    </View>
  );
}
