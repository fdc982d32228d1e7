import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useCommonText } from '../../../shared/locales';
import {
  getPriceCategoriesQuery,
  type PriceItem,
} from '../../../shared/queries/catalog';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { useToast } from '../../../shared/ui/useToast';
import {
  getPriceItemFormValues,
  priceItemSchema,
} from '../domain/priceItemForm';
import { useCatalogText } from '../locales';

/** Edits `item`, or creates one if it is undefined. */
export function usePriceItemForm(item?: PriceItem) {
  const t = useCatalogText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const showToast = useToast();
  const confirmDeletion = useDeletion();
  const newId = useNewRecordId();
  const id = item?.id ?? newId;
  const params = { path: { price_item_id: id } };
  const categories = useQuery(getPriceCategoriesQuery()).data?.items ?? [];
  const { form, control, createSubmitHandler } = useSchemaForm(
    priceItemSchema,
    getPriceItemFormValues(item),
  );
  const { isDirty, dirtyFields } = form.formState;
  const sendEdit = useBaseVersion(item, !isDirty);
  const { allowLeave } = useDiscardGuard(isDirty);

  // The form opens on cached values. A refetch updates the fields that the user has not edited.
  useEffect(() => {
    form.reset(getPriceItemFormValues(item), {
      keepDirtyValues: true,
      keepErrors: true,
    });
  }, [form, item]);

  const submit = createSubmitHandler(async values => {
    if (item) {
      await sendEdit(item, pickDirtyValues(values, dirtyFields), body =>
        write(['price_item'], api =>
          api.PATCH('/price-items/{price_item_id}', { params, body }),
        ),
      );
    } else {
      await write(['price_item'], api =>
        api.POST('/price-items', { body: { ...values, id } }),
      );
    }
    showToast({ message: tCommon('saved'), tone: 'success' });
    allowLeave();
    navigation.goBack();
  });

  function deleteItem({ name }: PriceItem) {
    return confirmDeletion(
      {
        title: t('deleteTitle', { name }),
        message: t('priceItem.deleteMessage'),
      },
      () =>
        write(['price_item'], api =>
          api.DELETE('/price-items/{price_item_id}', { params }),
        ).then(allowLeave),
    );
  }

  return {
    control,
    submit,
    deleteItem: item && (() => deleteItem(item)),
    categoryNames: categories.map(({ name }) => name),
  };
}
