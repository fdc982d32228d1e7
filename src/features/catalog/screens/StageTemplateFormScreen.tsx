import { useQuery } from '@tanstack/react-query';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { joinDetails } from '../../../shared/domain/text';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import { useCommonText } from '../../../shared/locales';
import type { ScreenProps } from '../../../shared/navigation/types';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import { OrderedItems } from '../components/OrderedItems';
import { StageSheet } from '../components/StageSheet';
import { TemplateForm } from '../components/TemplateForm';
import {
  sumDurations,
  type EditedStage,
  type StageTemplate,
} from '../domain/stages';
import { useStageTemplateEditor } from '../hooks/useStageTemplateEditor';
import { useCatalogText } from '../locales';

export function StageTemplateFormScreen({
  route: { params },
}: ScreenProps<'StageTemplateForm'>) {
  return params ? (
    <ExistingStageTemplate templateId={params.templateId} />
  ) : (
    <StageTemplateForm />
  );
}

function ExistingStageTemplate({ templateId }: { templateId: string }) {
  const t = useCatalogText();
  const query = useQuery(
    createQuery('/stage-templates/{template_id}', {
      path: { template_id: templateId },
    }),
  );
  return (
    <QueryScreen query={query} title={t('stages.formTitle')}>
      {template => <StageTemplateForm template={template} />}
    </QueryScreen>
  );
}

function StageTemplateForm({ template }: { template?: StageTemplate }) {
  const t = useCatalogText();
  const tCommon = useCommonText();
  const editor = useStageTemplateEditor(template);
  const stages = editor.items;

  function describeDays({ durationDays }: EditedStage, index: number) {
    const first = sumDurations(stages.slice(0, index)) + 1;
    const last = first + durationDays - 1;
    return t(first === last ? 'stages.singleDay' : 'stages.dayRange', {
      first,
      last,
    });
  }

  return (
    <TemplateForm
      editor={editor}
      title={t('stages.formTitle')}
      subtitle={joinDetails(
        t('stages.count', { count: stages.length }),
        tCommon('dayCount', { count: sumDurations(stages) }),
      )}
    >
      <OrderedItems
        editor={editor}
        title={t('stages.section')}
        addLabel={t('stages.add')}
        emptyMessage={t('stages.none')}
        getLabel={stage => stage.name}
        renderDetails={(stage, index) => (
          <>
            <StatusBadge
              tone="info"
              label={tCommon('dayCount', { count: stage.durationDays })}
            />
            <Text variant="metadata" color="muted-foreground">
              {describeDays(stage, index)}
            </Text>
          </>
        )}
        itemSheet={StageSheet}
      />
    </TemplateForm>
  );
}
