import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { FormScreen } from '../../../shared/components/FormScreen';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import type { ScreenProps } from '../../../shared/navigation/types';
import { FormSuggestionField } from '../../../shared/pickers/prices/FormSuggestionField';
import { FormUnitField } from '../../../shared/pickers/prices/FormUnitField';
import type { PriceItem } from '../../../shared/queries/catalog';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { usePriceItemForm } from '../hooks/usePriceItemForm';
import { useCatalogText } from '../locales';

export function PriceItemFormScreen({
  route: { params },
}: ScreenProps<'PriceItemForm'>) {
  return params ? (
    <ExistingPriceItem priceItemId={params.priceItemId} />
  ) : (
    <PriceItemForm />
  );
}

function ExistingPriceItem({ priceItemId }: { priceItemId: string }) {
  const t = useCatalogText();
  const query = useQuery(
    createQuery('/price-items/{price_item_id}', {
      path: { price_item_id: priceItemId },
    }),
  );
  return (
    <QueryScreen query={query} title={t('priceItem.editTitle')}>
      {item => <PriceItemForm item={item} />}
    </QueryScreen>
  );
}

function PriceItemForm({ item }: { item?: PriceItem }) {
  const t = useCatalogText();
  const { control, submit, deleteItem, categoryNames } = usePriceItemForm(item);
  return (
    <FormScreen
      title={t(item ? 'priceItem.editTitle' : 'priceItem.createTitle')}
      subtitle={item?.name}
      onSave={submit}
      onDelete={deleteItem}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('priceItem.name')}
        autoFocus={!item}
      />
      <FormNumberField
        control={control}
        name="unitPrice"
        label={t('priceItem.unitPrice')}
        unit="¥"
      />
      <FormUnitField control={control} name="unit" />
      <SectionLabel title={t('priceItem.descriptionSection')} />
      <FormSuggestionField
        control={control}
        name="category"
        label={t('priceItem.category')}
        suggestions={categoryNames}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('priceItem.note')}
        multiline
      />
      <SectionLabel title={t('priceItem.formulaSection')} />
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="wastageRate"
          label={t('priceItem.wastage')}
          unit="%"
          className="flex-1"
        />
        <FormNumberField
          control={control}
          name="coveragePerUnit"
          label={t('priceItem.coverage')}
          className="flex-1"
        />
      </View>
      <Text variant="metadata" color="muted-foreground">
        {t('priceItem.formulaHint')}
      </Text>
    </FormScreen>
  );
}
