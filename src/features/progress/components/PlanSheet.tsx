import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormSheet } from '../../../shared/components/FormSheet';
import { addDaysToDate } from '../../../shared/domain/dates';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useCommonText } from '../../../shared/locales';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { RadioRow } from '../../../shared/ui/RadioRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { countTemplateDays } from '../domain/stage';
import { planSchema } from '../domain/stageForms';
import { useProgressText } from '../locales';

interface Props {
  projectId: string;
  templates: readonly Schemas['StageTemplate'][];
  onClose: () => void;
}

export function PlanSheet({ projectId, templates, onClose }: Props) {
  const t = useProgressText();
  const tCommon = useCommonText();
  const { today, formatDate } = useCompanyDates();
  const write = useApiWrite();
  const { form, control, createSubmitHandler } = useSchemaForm(planSchema, {
    templateId: templates[0].id,
    startDate: today,
  });
  const [templateId, startDate] = useWatch({
    control,
    name: ['templateId', 'startDate'],
  });
  const selectedTemplate = templates.find(({ id }) => id === templateId);
  const endDate =
    selectedTemplate &&
    startDate &&
    addDaysToDate(startDate, countTemplateDays(selectedTemplate) - 1);

  const submit = createSubmitHandler(async values => {
    await write(['stage'], api =>
      api.POST('/stages/plan', { body: { ...values, projectId } }),
    );
    onClose();
  });

  return (
    <FormSheet
      title={t('plan.action')}
      submitLabel={t('plan.submit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FieldFrame label={t('plan.template')}>
        <View role="radiogroup" aria-label={t('plan.template')}>
          <RowGroup>
            {templates.map(template => (
              <RadioRow
                key={template.id}
                title={template.name}
                subtitle={t('plan.templateSummary', {
                  count: template.items.length,
                  duration: tCommon('dayCount', {
                    count: countTemplateDays(template),
                  }),
                })}
                value={template.id === templateId}
                onChange={() => form.setValue('templateId', template.id)}
              />
            ))}
          </RowGroup>
        </View>
      </FieldFrame>
      <FormDateField
        control={control}
        name="startDate"
        label={t('plan.startDate')}
        hint={
          endDate ? t('plan.endDate', { date: formatDate(endDate) }) : undefined
        }
      />
    </FormSheet>
  );
}
