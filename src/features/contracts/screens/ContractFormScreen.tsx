import { useQuery } from '@tanstack/react-query';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoney } from '../../../shared/domain/decimals';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { FormPhotoField } from '../../../shared/media/FormPhotoField';
import { useMoneyText } from '../../../shared/money/locales';
import { MAX_AGREEMENT_PHOTO_COUNT } from '../../../shared/money/schemas';
import type { Ledger } from '../../../shared/money/types';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getLedgerQuery } from '../../../shared/queries/contracts';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { ScheduleRows } from '../components/ScheduleRows';
import { SCHEDULE_QUERY } from '../domain/queries';
import { useContractForm } from '../hooks/useContractForm';
import { useContractText } from '../locales';

export function ContractFormScreen({ route }: ScreenProps<'ContractForm'>) {
  const t = useContractText();
  const { projectId, isExisting = false } = route.params;
  const query = useQuery(getLedgerQuery(projectId));
  const title = t(isExisting ? 'contract.existingTitle' : 'contract.newTitle');
  return (
    <QueryScreen query={query} title={title}>
      {ledger => (
        <ContractForm title={title} ledger={ledger} isExisting={isExisting} />
      )}
    </QueryScreen>
  );
}

interface Props {
  title: string;
  ledger: Ledger;
  isExisting: boolean;
}

function ContractForm({ title, ledger, isExisting }: Props) {
  const t = useContractText();
  const tMoney = useMoneyText();
  const { formatDate } = useCompanyDates();
  const { data: schedule } = useQuery(SCHEDULE_QUERY);
  const { projectId, projectName, approvedBudget } = ledger;
  const { control, submit, completionDate } = useContractForm(
    projectId,
    isExisting,
  );

  return (
    <Screen
      header={<StackHeader title={title} subtitle={projectName} />}
      footer={
        <FooterBar>
          <Button
            label={t(
              isExisting ? 'contract.saveExisting' : 'contract.saveDraft',
            )}
            onPress={submit}
          />
        </FooterBar>
      }
    >
      {isExisting ? (
        <>
          <Notice message={t('contract.existingHint')} />
          <FormNumberField
            control={control}
            name="amount"
            label={t('summary.contractAmount')}
            unit="¥"
          />
        </>
      ) : (
        approvedBudget && (
          <Card>
            <Figure
              size="large"
              labelPosition="above"
              label={t('contract.fromBudget', {
                version: approvedBudget.version,
              })}
              value={formatMoney(approvedBudget.amountPayable)}
            />
          </Card>
        )
      )}
      <FormDateField
        control={control}
        name="signingDate"
        label={t('contract.signingDate')}
      />
      <FormNumberField
        isInteger
        control={control}
        name="durationDays"
        label={t('contract.duration')}
        unit={t('fields.days')}
        hint={
          completionDate &&
          t('contract.completesOn', { date: formatDate(completionDate) })
        }
      />
      {isExisting && (
        <FormPhotoField
          control={control}
          name="photos"
          label={tMoney('signing.photos')}
          hint={tMoney('signing.privacy')}
          maxCount={MAX_AGREEMENT_PHOTO_COUNT}
        />
      )}
      {schedule && (
        <>
          <SectionLabel title={t('ledger.sections.instalments')} />
          <ScheduleRows items={schedule.items} />
        </>
      )}
    </Screen>
  );
}
