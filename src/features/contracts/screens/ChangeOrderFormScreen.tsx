import { useQuery } from '@tanstack/react-query';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getLedgerQuery } from '../../../shared/queries/contracts';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Figure } from '../../../shared/ui/Figure';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { ChangeLinesEditor } from '../components/ChangeLinesEditor';
import { ChangeTotalsCard } from '../components/ChangeTotalsCard';
import { getChangeOrderQuery } from '../domain/queries';
import type { ChangeOrder, Ledger } from '../domain/types';
import {
  useChangeOrderForm,
  type ChangeOrderFormOptions,
} from '../hooks/useChangeOrderForm';
import { useContractText } from '../locales';

export function ChangeOrderFormScreen({
  route,
}: ScreenProps<'ChangeOrderForm'>) {
  const t = useContractText();
  const { projectId, sourceId, isCopy } = route.params;
  const ledgerQuery = useQuery(getLedgerQuery(projectId));
  const sourceQuery = useQuery({
    ...getChangeOrderQuery(sourceId ?? ''),
    enabled: sourceId !== undefined,
  });
  const title = t('changeOrder.title');

  function renderForm({ contract, projectName }: Ledger, source?: ChangeOrder) {
    return contract ? (
      <ChangeOrderForm
        projectId={projectId}
        projectName={projectName}
        contract={contract}
        source={source}
        isCopy={isCopy}
      />
    ) : (
      <Screen header={<StackHeader title={title} />}>
        <EmptyState
          illustration="lock"
          title={t('ledger.noChangeOrders.unsigned')}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen query={ledgerQuery} title={title}>
      {ledger =>
        sourceId ? (
          <QueryScreen query={sourceQuery} title={title}>
            {source => renderForm(ledger, source)}
          </QueryScreen>
        ) : (
          renderForm(ledger)
        )
      }
    </QueryScreen>
  );
}

function ChangeOrderForm({
  projectName,
  ...options
}: ChangeOrderFormOptions & { projectName: string }) {
  const t = useContractText();
  const {
    control,
    draft,
    lines,
    linesError,
    totals,
    saveLines,
    removeLine,
    submit,
  } = useChangeOrderForm(options);
  const { contract } = options;

  return (
    <Screen
      header={
        <StackHeader
          title={
            draft
              ? t('changeOrder.numbered', { number: draft.version })
              : t('changeOrder.create')
          }
          subtitle={projectName}
        />
      }
      footer={
        <FooterBar
          leading={
            <Figure
              labelPosition="above"
              label={t('totals.change')}
              value={formatMoneyChange(totals.amount)}
            />
          }
        >
          <Button label={t('changeOrder.saveDraft')} onPress={submit} />
        </FooterBar>
      }
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('changeOrder.reason')}
        placeholder={t('changeOrder.reasonPlaceholder')}
        multiline
      />
      <FormNumberField
        isInteger
        control={control}
        name="addedDays"
        label={t('changeOrder.addedDays')}
        unit={t('fields.days')}
      />
      <SectionLabel title={t('changeOrder.lines')} />
      <ChangeLinesEditor
        contract={contract}
        lines={lines}
        error={linesError}
        onSave={saveLines}
        onRemove={removeLine}
      />
      {lines.length > 0 && (
        <ChangeTotalsCard totals={totals} rates={contract} />
      )}
    </Screen>
  );
}
