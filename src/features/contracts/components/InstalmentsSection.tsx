import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../../shared/domain/decimals';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { canChangeTerms } from '../../../shared/money/permissions';
import type { Ledger } from '../../../shared/money/types';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useContractText } from '../locales';
import { InstalmentTimeline } from './InstalmentTimeline';

export function InstalmentsSection({ ledger }: { ledger: Ledger }) {
  const t = useContractText();
  const navigation = useNavigation();
  const { formatDate } = useCompanyDates();
  const { projectId, voidedContracts } = ledger;
  return (
    <>
      {ledger.contract ? (
        <InstalmentTimeline instalments={ledger.instalments} />
      ) : (
        <NoContractState ledger={ledger} />
      )}
      {voidedContracts.length > 0 && (
        <>
          <SectionLabel title={t('ledger.voidedContracts')} />
          <RowGroup>
            {voidedContracts.map(({ id, amount, signingDate }) => (
              <ListRow
                key={id}
                title={formatMoney(amount)}
                subtitle={t('contract.signedOn', {
                  date: formatDate(signingDate),
                })}
                onPress={() =>
                  navigation.navigate('ContractDetail', {
                    contractId: id,
                    projectId,
                  })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function NoContractState({ ledger }: { ledger: Ledger }) {
  const t = useContractText();
  const navigation = useNavigation();
  const { projectId, approvedBudget } = ledger;
  return (
    <EmptyState
      isCompact
      illustration="document"
      title={t('ledger.noInstalments.title')}
      message={
        approvedBudget
          ? t('ledger.noInstalments.approved', {
              version: approvedBudget.version,
              amount: formatMoney(approvedBudget.amountPayable),
            })
          : t('ledger.noInstalments.unapproved')
      }
      actions={[
        canChangeTerms(ledger, 'record_existing_contract') && {
          label: t('contract.recordExisting'),
          variant: 'secondary',
          onPress: () =>
            navigation.navigate('ContractForm', {
              projectId,
              isExisting: true,
            }),
        },
      ]}
    />
  );
}
