import { useQuery } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useCommonText } from '../../../shared/locales';
import { FormPhotoField } from '../../../shared/media/FormPhotoField';
import type { ScreenProps } from '../../../shared/navigation/types';
import { FormSuggestionField } from '../../../shared/pickers/prices/FormSuggestionField';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { FormSegmentedControl } from '../components/FormSegmentedControl';
import { COST_KINDS } from '../domain/forms';
import { getCostQuery } from '../domain/queries';
import type { Cost } from '../domain/types';
import { useCostForm } from '../hooks/useCostForm';
import { useContractText } from '../locales';

export function CostFormScreen({ route: { params } }: ScreenProps<'CostForm'>) {
  return 'costId' in params ? (
    <ExistingCostForm costId={params.costId} />
  ) : (
    <CostForm projectId={params.projectId} />
  );
}

function ExistingCostForm({ costId }: { costId: string }) {
  const t = useContractText();
  const query = useQuery(getCostQuery(costId));
  return (
    <QueryScreen query={query} title={t('cost.editTitle')}>
      {cost => <CostForm projectId={cost.projectId} cost={cost} />}
    </QueryScreen>
  );
}

function CostForm({ projectId, cost }: { projectId: string; cost?: Cost }) {
  const t = useContractText();
  const tCommon = useCommonText();
  const { today } = useCompanyDates();
  const { control, projectName, categories, submit, deleteCost } = useCostForm(
    projectId,
    cost,
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t(cost ? 'cost.editTitle' : 'cost.record')}
          subtitle={projectName}
          actions={
            cost && (
              <IconButton
                icon={Trash2}
                label={t('cost.delete')}
                onPress={() => deleteCost(cost)}
              />
            )
          }
        />
      }
      footer={
        <FooterBar>
          <Button label={tCommon('save')} onPress={submit} />
        </FooterBar>
      }
    >
      <FormSegmentedControl
        control={control}
        name="kind"
        options={COST_KINDS.map(value => ({
          value,
          label: t(`cost.kinds.${value}`),
        }))}
      />
      <FormNumberField
        control={control}
        name="amount"
        label={t('fields.amount')}
        unit="¥"
      />
      <FormTextField control={control} name="payee" label={t('cost.payee')} />
      <FormSuggestionField
        control={control}
        name="category"
        label={t('fields.category')}
        suggestions={categories}
      />
      <FormDateField
        control={control}
        name="incurredOn"
        label={t('fields.date')}
        maxDate={today}
      />
      <FormPhotoField
        control={control}
        name="photos"
        label={t('cost.optionalReceipt')}
        maxCount={1}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('fields.optionalNote')}
        multiline
      />
    </Screen>
  );
}
