import { useQuery } from '@tanstack/react-query';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { ScreenProps } from '../../../shared/navigation/types';
import { FormStaffField } from '../../../shared/pickers/FormStaffField';
import { getStagesQuery } from '../../../shared/queries/progress';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormSelectField } from '../../../shared/ui/form/FormSelectField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { useProjectName } from '../hooks/useProjectName';
import { useRequestForm } from '../hooks/useRequestForm';
import { useInspectionText } from '../locales';

export function RequestFormScreen({
  route: { params },
}: ScreenProps<'InspectionRequestForm'>) {
  const t = useInspectionText();
  const query = useQuery(getStagesQuery(params.projectId));
  return (
    <QueryScreen query={query} title={t('request.add')}>
      {({ items }) => <RequestForm {...params} stages={items} />}
    </QueryScreen>
  );
}

interface Props {
  projectId: string;
  stageId?: string;
  stages: Schemas['StageOverview'][];
}

function RequestForm({ projectId, stageId, stages }: Props) {
  const t = useInspectionText();
  const { today } = useCompanyDates();
  const projectName = useProjectName(projectId);
  const activeStage = stages.find(({ state }) => state === 'active');
  const { control, submit } = useRequestForm(
    projectId,
    stageId ?? activeStage?.id ?? null,
  );
  return (
    <Screen
      header={<StackHeader title={t('request.add')} subtitle={projectName} />}
      footer={
        <FooterBar>
          <Button label={t('request.send')} onPress={submit} />
        </FooterBar>
      }
    >
      {stages.length > 0 && (
        <FormSelectField
          control={control}
          name="stageId"
          label={t('stage')}
          placeholder={t('wholeProject')}
          options={stages.map(({ id, name }) => ({ value: id, label: name }))}
          isClearable
        />
      )}
      <FormDateField
        control={control}
        name="dueDate"
        label={t('request.dueDate')}
        minDate={today}
      />
      <FormStaffField
        control={control}
        name="inspectorId"
        role="inspector"
        label={t('request.inspector')}
        placeholder={t('request.anyInspector')}
        isClearable
      />
      <FormTextField
        control={control}
        name="note"
        label={t('request.note')}
        placeholder={t('request.notePlaceholder')}
        multiline
      />
    </Screen>
  );
}
