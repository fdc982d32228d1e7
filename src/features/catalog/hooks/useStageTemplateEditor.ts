import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { EditedStage, StageTemplate } from '../domain/stages';
import { useTemplateEditor } from './useTemplateEditor';

function removeId({ name, durationDays }: EditedStage) {
  return { name, durationDays };
}

export function useStageTemplateEditor(template?: StageTemplate) {
  const write = useApiWrite();
  return useTemplateEditor<EditedStage>({
    template,
    savedItems:
      template?.items.map((stage, index) => ({
        ...stage,
        id: String(index),
      })) ?? [],
    maxItemCount: 50,
    createTemplate: (id, name, stages) =>
      write(['stage_template'], api =>
        api.POST('/stage-templates', {
          body: { id, name, items: stages.map(removeId) },
        }),
      ),
    updateTemplate: (id, changes, stages) =>
      write(['stage_template'], api =>
        api.PATCH('/stage-templates/{template_id}', {
          params: { path: { template_id: id } },
          body: { ...changes, items: stages.map(removeId) },
        }),
      ),
    deleteTemplate: id =>
      write(['stage_template'], api =>
        api.DELETE('/stage-templates/{template_id}', {
          params: { path: { template_id: id } },
        }),
      ),
  });
}
