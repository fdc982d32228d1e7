import { useQuery } from '@tanstack/react-query';
import { FormScreen } from '../../../shared/components/FormScreen';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { EntryFields } from '../../../shared/money/EntryFields';
import type { ScreenProps } from '../../../shared/navigation/types';
import { FormSuggestionField } from '../../../shared/pickers/prices/FormSuggestionField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { COST_KINDS } from '../domain/forms';
import { getCostQuery } from '../domain/queries';
import type { Cost } from '../domain/types';
import { useCostForm } from '../hooks/useCostForm';
import { useCostText } from '../locales';

export function CostFormScreen({ route: { params } }: ScreenProps<'CostForm'>) {
  return 'costId' in params ? (
    <ExistingCostForm costId={params.costId} />
  ) : (
    <CostForm projectId={params.projectId} />
  );
}

function ExistingCostForm({ costId }: { costId: string }) {
  const t = useCostText();
  const query = useQuery(getCostQuery(costId));
  return (
    <QueryScreen query={query} title={t('editTitle')}>
      {cost => <CostForm projectId={cost.projectId} cost={cost} />}
    </QueryScreen>
  );
}

function CostForm({ projectId, cost }: { projectId: string; cost?: Cost }) {
  const t = useCostText();
  const { control, projectName, categories, submit, deleteCost } = useCostForm(
    projectId,
    cost,
  );
  return (
    <FormScreen
      title={t(cost ? 'editTitle' : 'record')}
      subtitle={projectName}
      onSave={submit}
      onDelete={cost && (() => deleteCost(cost))}
    >
      <EntryFields
        control={control}
        kindOptions={COST_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        dateName="incurredOn"
        photoLabel={t('optionalReceipt')}
      >
        <FormTextField control={control} name="payee" label={t('payee')} />
        <FormSuggestionField
          control={control}
          name="category"
          label={t('category')}
          suggestions={categories}
        />
      </EntryFields>
    </FormScreen>
  );
}
