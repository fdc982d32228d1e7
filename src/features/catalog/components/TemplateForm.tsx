import type { ReactNode } from 'react';
import { FormScreen } from '../../../shared/components/FormScreen';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Notice } from '../../../shared/ui/Notice';
import type { TemplateEditor } from '../hooks/useTemplateEditor';
import { useCatalogText } from '../locales';

interface Props<Item extends { id: string }> {
  editor: TemplateEditor<Item>;
  title: string;
  subtitle: string;
  /** The template's items. */
  children: ReactNode;
}

export function TemplateForm<Item extends { id: string }>({
  editor,
  title,
  subtitle,
  children,
}: Props<Item>) {
  const t = useCatalogText();
  return (
    <FormScreen
      title={title}
      subtitle={editor.items.length > 0 ? subtitle : undefined}
      onSave={editor.submit}
      onDelete={editor.deleteTemplate}
    >
      <FormTextField
        control={editor.control}
        name="name"
        label={t('template.name')}
      />
      {editor.itemsError && (
        <Notice tone="destructive" message={editor.itemsError} />
      )}
      {children}
    </FormScreen>
  );
}
