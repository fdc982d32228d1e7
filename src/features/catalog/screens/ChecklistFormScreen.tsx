import { useQuery } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import type { ScreenProps } from '../../../shared/navigation/types';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { ChecklistItemSheet } from '../components/ChecklistItemSheet';
import { OrderedItems } from '../components/OrderedItems';
import { TemplateForm } from '../components/TemplateForm';
import type { ChecklistTemplate } from '../domain/checklists';
import { useChecklistEditor } from '../hooks/useChecklistEditor';
import { useCatalogText } from '../locales';

export function ChecklistFormScreen({
  route: { params },
}: ScreenProps<'ChecklistTemplateForm'>) {
  return params ? (
    <ExistingChecklist templateId={params.templateId} />
  ) : (
    <ChecklistForm />
  );
}

function ExistingChecklist({ templateId }: { templateId: string }) {
  const t = useCatalogText();
  const query = useQuery(
    createQuery('/checklist-templates/{template_id}', {
      path: { template_id: templateId },
    }),
  );
  return (
    <QueryScreen query={query} title={t('checklists.formTitle')}>
      {template => <ChecklistForm template={template} />}
    </QueryScreen>
  );
}

function ChecklistForm({ template }: { template?: ChecklistTemplate }) {
  const t = useCatalogText();
  const editor = useChecklistEditor(template);
  return (
    <TemplateForm
      editor={editor}
      title={t('checklists.formTitle')}
      subtitle={t('itemCount', { count: editor.items.length })}
    >
      <OrderedItems
        editor={editor}
        title={t('checklists.section')}
        addLabel={t('checklists.add')}
        emptyMessage={t('checklists.none')}
        getLabel={item => item.text}
        renderDetails={({ weight, isCritical }) => (
          <>
            <StatusBadge label={t('checklists.weightValue', { weight })} />
            {isCritical && (
              <StatusBadge
                tone="destructive"
                icon={TriangleAlert}
                label={t('checklists.critical')}
              />
            )}
          </>
        )}
        itemSheet={ChecklistItemSheet}
      />
    </TemplateForm>
  );
}
