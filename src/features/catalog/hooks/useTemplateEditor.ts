import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';
import { nameSchema } from '../../../shared/forms/fieldSchemas';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import { useCommonText } from '../../../shared/locales';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { useToast } from '../../../shared/ui/useToast';
import { useCatalogText } from '../locales';
import { useDeleteAction } from './useDeleteAction';

const templateSchema = z.object({ name: nameSchema });

interface Options<Item> {
  /** Undefined for a new template. */
  template?: { id: string; name: string; updatedAt: string };
  savedItems: Item[];
  maxItemCount: number;
  createTemplate: (id: string, name: string, items: Item[]) => Promise<unknown>;
  updateTemplate: (
    id: string,
    changes: { name?: string; updatedAt: string },
    items: Item[],
  ) => Promise<unknown>;
  deleteTemplate: (id: string) => Promise<unknown>;
}

export type TemplateEditor<Item extends { id: string }> = ReturnType<
  typeof useTemplateEditor<Item>
>;

/** The name and the ordered items of a stage, checklist or budget template. */
export function useTemplateEditor<Item extends { id: string }>({
  template,
  savedItems,
  maxItemCount,
  createTemplate,
  updateTemplate,
  deleteTemplate,
}: Options<Item>) {
  const t = useCatalogText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const showToast = useToast();
  const newId = useNewRecordId();
  const id = template?.id ?? newId;
  const { form, control, createSubmitHandler } = useSchemaForm(templateSchema, {
    name: template?.name ?? '',
  });
  const { isDirty, dirtyFields, isSubmitted } = form.formState;
  // The items follow the server until the first edit, which records the version that it changes.
  const [edit, setEdit] = useState<{ items: Item[]; updatedAt?: string }>();
  const items = edit?.items ?? savedItems;
  const { allowLeave } = useDiscardGuard(isDirty || edit !== undefined);

  function setItems(nextItems: Item[]) {
    setEdit({ updatedAt: template?.updatedAt, ...edit, items: nextItems });
  }

  function getItemsError() {
    if (items.length > maxItemCount) {
      return t('template.tooManyItems', { limit: maxItemCount });
    }
    return items.length === 0 ? t('template.itemsRequired') : undefined;
  }

  async function saveTemplate(values: { name: string }) {
    if (!template) {
      return createTemplate(id, values.name, items);
    }
    const updatedAt = edit?.updatedAt ?? template.updatedAt;
    return updateTemplate(
      id,
      { ...pickDirtyValues(values, dirtyFields), updatedAt },
      items,
    ).catch(error => {
      // The user is told of the other edit, and saving again replaces it.
      if (hasErrorCode(error, 'stale_write')) {
        setEdit({ items, updatedAt: undefined });
      }
      throw error;
    });
  }

  const submit = createSubmitHandler(async values => {
    if (!getItemsError()) {
      await saveTemplate(values);
      showToast({ message: tCommon('saved'), tone: 'success' });
      allowLeave();
      navigation.goBack();
    }
  });

  const confirmDeletion = useDeleteAction({
    message: t('template.deleteMessage'),
    deleteRecord: () => deleteTemplate(id),
    allowLeave,
  });

  return {
    control,
    submit,
    deleteTemplate: template && (() => confirmDeletion(template.name)),
    items,
    itemsError: isSubmitted ? getItemsError() : undefined,
    setItems,
    /** Replaces the item with the same id, or appends it. */
    putItem: (item: Item) =>
      setItems(
        items.some(each => each.id === item.id)
          ? items.map(each => (each.id === item.id ? item : each))
          : [...items, item],
      ),
    removeItem: (itemId: string) =>
      setItems(items.filter(each => each.id !== itemId)),
  };
}
