import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { nameSchema } from '../../../shared/forms/fieldSchemas';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useCommonText } from '../../../shared/locales';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { useToast } from '../../../shared/ui/useToast';
import { useCatalogText } from '../locales';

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
  const confirmDeletion = useDeletion();
  const newId = useNewRecordId();
  const id = template?.id ?? newId;
  const { form, control, createSubmitHandler } = useSchemaForm(templateSchema, {
    name: template?.name ?? '',
  });
  const { isDirty, dirtyFields, isSubmitted } = form.formState;
  // The name and the items follow the server until the user edits them.
  const [editedItems, setItems] = useState<Item[]>();
  const items = editedItems ?? savedItems;
  const savedName = template?.name ?? '';
  useEffect(() => {
    form.reset({ name: savedName }, { keepDirtyValues: true });
  }, [form, savedName]);
  const isEdited = isDirty || editedItems !== undefined;
  const sendEdit = useBaseVersion(template, !isEdited);
  const { allowLeave } = useDiscardGuard(isEdited);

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
    return sendEdit(
      template,
      { ...pickDirtyValues(values, dirtyFields), items },
      ({ name, updatedAt }) => updateTemplate(id, { name, updatedAt }, items),
    );
  }

  const submit = createSubmitHandler(async values => {
    if (!getItemsError()) {
      await saveTemplate(values);
      showToast({ message: tCommon('saved'), tone: 'success' });
      allowLeave();
      navigation.goBack();
    }
  });

  function requestDeletion(name: string) {
    return confirmDeletion(
      {
        title: t('deleteTitle', { name }),
        message: t('template.deleteMessage'),
      },
      () => deleteTemplate(id).then(allowLeave),
    );
  }

  return {
    control,
    submit,
    deleteTemplate: template && (() => requestDeletion(template.name)),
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
