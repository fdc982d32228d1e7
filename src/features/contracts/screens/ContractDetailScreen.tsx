import { useQuery } from '@tanstack/react-query';
import Signature from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoney } from '../../../shared/domain/decimals';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { EvidenceCard } from '../../../shared/money/EvidenceCard';
import { canChangeTerms } from '../../../shared/money/permissions';
import { RecordMenu } from '../../../shared/money/RecordMenu';
import { SigningSheet } from '../../../shared/money/SigningSheet';
import type { Ledger } from '../../../shared/money/types';
import { VoidNotice } from '../../../shared/money/VoidNotice';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getLedgerQuery } from '../../../shared/queries/contracts';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { ContractTerms } from '../components/ContractTerms';
import { InstalmentTimeline } from '../components/InstalmentTimeline';
import { getContractQuery } from '../domain/queries';
import type { Contract } from '../domain/types';
import { useContractActions } from '../hooks/useContractActions';
import { useContractText } from '../locales';

export function ContractDetailScreen({
  route: { params },
}: ScreenProps<'ContractDetail'>) {
  const t = useContractText();
  const query = useQuery(getContractQuery(params.contractId));
  const projectId = params.projectId ?? query.data?.projectId;
  const { data: ledger } = useQuery({
    ...getLedgerQuery(projectId ?? ''),
    enabled: projectId !== undefined,
  });
  const isCurrent = ledger?.contract?.id === params.contractId;
  return (
    <QueryScreen query={query} title={t('contract.title')}>
      {contract => (
        <ContractDetail
          contract={contract}
          ledger={isCurrent ? ledger : undefined}
        />
      )}
    </QueryScreen>
  );
}

function ContractDetail({
  contract,
  ledger,
}: {
  contract: Contract;
  ledger?: Ledger;
}) {
  const t = useContractText();
  const signingSheet = useDisclosure();
  const { signContract, voidContract, deleteDraft } =
    useContractActions(contract);
  const { state, projectName } = contract;
  const canSign =
    state === 'draft' && canChangeTerms(contract, 'manage_contract');
  const latestBudget = ledger?.approvedBudget;

  return (
    <Screen
      header={
        <StackHeader
          title={t('contract.title')}
          subtitle={projectName}
          actions={
            <RecordMenu
              title={t('contract.named', { name: projectName })}
              actions={[
                canSign && {
                  icon: Trash2,
                  label: t('contract.deleteDraft'),
                  isDestructive: true,
                  onPress: deleteDraft,
                },
              ]}
              voiding={{
                isAllowed:
                  state === 'signed' &&
                  canChangeTerms(contract, 'void_records'),
                label: t('contract.void'),
                message: t('contract.voidMessage'),
                onSubmit: voidContract,
              }}
            />
          }
        />
      }
      footer={
        canSign && (
          <FooterBar>
            <Button
              icon={Signature}
              label={t('contract.sign')}
              onPress={signingSheet.open}
            />
          </FooterBar>
        )
      }
    >
      <VoidNotice record={contract} />
      {latestBudget && latestBudget.id !== contract.budgetId && (
        <Notice
          tone="warning"
          message={t('contract.newerBudget', { version: latestBudget.version })}
        />
      )}
      <ContractTerms contract={contract} ledger={ledger} />
      {ledger && state === 'draft' && (
        <>
          <SectionLabel title={t('ledger.sections.instalments')} />
          <InstalmentTimeline instalments={ledger.instalments} />
        </>
      )}
      <EvidenceCard agreement={contract} />
      {state === 'signed' && (
        <Text variant="metadata" color="muted-foreground">
          {t('contract.immutable')}
        </Text>
      )}
      <SigningSheet
        {...signingSheet.props}
        title={t('contract.sign')}
        statement={t('contract.statement', {
          name: contract.customerName,
          amount: formatMoney(contract.amount),
          days: contract.durationDays,
        })}
        onSign={signContract}
      />
    </Screen>
  );
}
