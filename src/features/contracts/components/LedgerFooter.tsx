import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { canChangeTerms } from '../../../shared/money/permissions';
import type { Ledger } from '../../../shared/money/types';
import type { LedgerSection } from '../../../shared/navigation/routes/contracts';
import { Button, type ButtonProps } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { getDefaultPaymentKind } from '../domain/payments';
import { useContractText } from '../locales';

interface Props {
  ledger: Ledger;
  section: LedgerSection;
}

/** The actions of the open section that the user may do. The last is the primary one. */
export function LedgerFooter({ ledger, section }: Props) {
  const t = useContractText();
  const navigation = useNavigation();
  const { projectId, contract, approvedBudget, changeOrders } = ledger;

  function getPaymentButton(): ButtonProps | undefined {
    if (ledger.allowedActions.includes('record_payment')) {
      return {
        label: t(`payment.record.${getDefaultPaymentKind(ledger)}`),
        onPress: () => navigation.navigate('PaymentForm', { projectId }),
      };
    }
  }

  function getContractButton(): ButtonProps | undefined {
    if (!canChangeTerms(ledger, 'manage_contract')) {
      return undefined;
    }
    if (contract?.state === 'draft') {
      return {
        label: t('contract.review'),
        onPress: () =>
          navigation.navigate('ContractDetail', {
            contractId: contract.id,
            projectId,
          }),
      };
    }
    if (!contract && approvedBudget) {
      return {
        label: t('contract.create'),
        onPress: () => navigation.navigate('ContractForm', { projectId }),
      };
    }
  }

  function getChangeOrderButton(): ButtonProps | undefined {
    if (
      contract?.state !== 'signed' ||
      !canChangeTerms(ledger, 'edit_change_orders')
    ) {
      return undefined;
    }
    const draft = changeOrders.find(({ status }) => status === 'draft');
    if (draft) {
      return {
        label: t('changeOrder.continueDraft'),
        onPress: () =>
          navigation.navigate('ChangeOrderDetail', { changeOrderId: draft.id }),
      };
    }
    return {
      icon: Plus,
      label: t('changeOrder.create'),
      onPress: () => navigation.navigate('ChangeOrderForm', { projectId }),
    };
  }

  const buttons = {
    instalments: [getPaymentButton(), getContractButton()],
    payments: [getPaymentButton()],
    changeOrders: [getContractButton(), getChangeOrderButton()],
  }[section].flatMap(button => button ?? []);

  return (
    buttons.length > 0 && (
      <FooterBar>
        {buttons.map((button, index) => (
          <Button
            key={button.label}
            variant={index === buttons.length - 1 ? 'primary' : 'secondary'}
            {...button}
          />
        ))}
      </FooterBar>
    )
  );
}
