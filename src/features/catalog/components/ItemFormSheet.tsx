import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { FormSheet } from '../../../shared/components/FormSheet';
import { useCatalogText } from '../locales';

interface Props<Input extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Input, unknown, Output>;
  onSave: (values: Output) => void;
  onRemove?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with the form of one template item. Saving and removing both close it. */
export function ItemFormSheet<Input extends FieldValues, Output>({
  title,
  subtitle,
  form,
  onSave,
  onRemove,
  onClose,
  children,
}: Props<Input, Output>) {
  const t = useCatalogText();
  const { isDirty } = useFormState({ control: form.control });

  const saveItem = form.handleSubmit(values => {
    onSave(values);
    onClose();
  });

  function removeItem() {
    onRemove?.();
    onClose();
  }

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      isDirty={isDirty}
      submitLabel={t('template.done')}
      onSubmit={() => saveItem()}
      deleteLabel={t('template.remove')}
      onDelete={onRemove && removeItem}
      onClose={onClose}
    >
      {children}
    </FormSheet>
  );
}
