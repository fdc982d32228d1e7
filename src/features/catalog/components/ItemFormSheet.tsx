import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { useConfirmDiscard } from '../../../shared/ui/useConfirmDiscard';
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
  const confirmDiscard = useConfirmDiscard(isDirty);

  const saveItem = form.handleSubmit(values => {
    onSave(values);
    onClose();
  });

  function removeItem() {
    onRemove?.();
    onClose();
  }

  async function requestClose() {
    if (await confirmDiscard()) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={title}
      subtitle={subtitle}
      footer={[
        onRemove && (
          <Button
            key="remove"
            variant="destructive"
            label={t('template.remove')}
            onPress={removeItem}
          />
        ),
        <Button
          key="done"
          label={t('template.done')}
          onPress={() => saveItem()}
        />,
      ]}
    >
      {children}
    </Sheet>
  );
}
