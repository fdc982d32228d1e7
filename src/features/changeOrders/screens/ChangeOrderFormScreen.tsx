import { useQuery } from '@tanstack/react-query';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import type { Ledger } from '../../../shared/money/types';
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
import type { ChangeOrder } from '../domain/types';
import {
  useChangeOrderForm,
  type ChangeOrderFormOptions,
} from '../hooks/useChangeOrderForm';
import { useChangeOrderText } from '../locales';

export function ChangeOrderFormScreen({
  route,
}: ScreenProps<'ChangeOrderForm'>) {
  const t = useChangeOrderText();
  const { projectId, sourceId, isCopy } = route.params;
  const ledgerQuery = useQuery(getLedgerQuery(projectId));
  const sourceQuery = useQuery({
    ...getChangeOrderQuery(sourceId ?? ''),
    enabled: sourceId !== undefined,
  });
  const title = t('title');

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
        <EmptyState illustration="lock" title={t('unsigned')} />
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
  const t = useChangeOrderText();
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
          title={draft ? t('numbered', { number: draft.version }) : t('create')}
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
          <Button label={t('saveDraft')} onPress={submit} />
        </FooterBar>
      }
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        multiline
      />
      <FormNumberField
        isInteger
        control={control}
        name="addedDays"
        label={t('addedDays')}
        unit={t('days')}
      />
      <SectionLabel title={t('lines')} />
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
