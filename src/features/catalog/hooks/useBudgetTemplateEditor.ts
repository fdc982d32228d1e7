import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import {
  getEditedLines,
  getTemplateLine,
  type BudgetTemplate,
  type EditedLine,
} from '../domain/budgetTemplates';
import { useTemplateEditor } from './useTemplateEditor';

export function useBudgetTemplateEditor(template?: BudgetTemplate) {
  const write = useApiWrite();
  return useTemplateEditor<EditedLine>({
    template,
    savedItems: template ? getEditedLines(template) : [],
    maxItemCount: 500,
    createTemplate: (id, name, lines) =>
      write(['budget_template'], api =>
        api.POST('/budget-templates', {
          body: { id, name, lines: lines.map(getTemplateLine) },
        }),
      ),
    updateTemplate: (id, changes, lines) =>
      write(['budget_template'], api =>
        api.PATCH('/budget-templates/{template_id}', {
          params: { path: { template_id: id } },
          body: { ...changes, lines: lines.map(getTemplateLine) },
        }),
      ),
    deleteTemplate: id =>
      write(['budget_template'], api =>
        api.DELETE('/budget-templates/{template_id}', {
          params: { path: { template_id: id } },
        }),
      ),
  });
}
