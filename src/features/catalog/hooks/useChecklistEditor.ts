import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { ChecklistItem, ChecklistTemplate } from '../domain/checklists';
import { useTemplateEditor } from './useTemplateEditor';

export function useChecklistEditor(template?: ChecklistTemplate) {
  const write = useApiWrite();
  return useTemplateEditor<ChecklistItem>({
    template,
    savedItems: template?.items ?? [],
    maxItemCount: 200,
    createTemplate: (id, name, items) =>
      write(['checklist_template'], api =>
        api.POST('/checklist-templates', { body: { id, name, items } }),
      ),
    updateTemplate: (id, changes, items) =>
      write(['checklist_template'], api =>
        api.PATCH('/checklist-templates/{template_id}', {
          params: { path: { template_id: id } },
          body: { ...changes, items },
        }),
      ),
    deleteTemplate: id =>
      write(['checklist_template'], api =>
        api.DELETE('/checklist-templates/{template_id}', {
          params: { path: { template_id: id } },
        }),
      ),
  });
}
