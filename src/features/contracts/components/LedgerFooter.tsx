import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { canChangeTerms } from '../../../shared/money/permissions';
import type { Ledger } from '../../../shared/money/types';
import type { LedgerSection } from '../../../shared/navigation/routes/contracts';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { getDefaultPaymentKind } from '../domain/payments';
import { useContractText } from '../locales';

/** The main action of the open section, if the user may do it. */
export function LedgerFooter({
  ledger,
  section,
}: {
  ledger: Ledger;
  section: LedgerSection;
}) {
  const t = useContractText();
  const navigation = useNavigation();
  const { projectId, contract, changeOrders, allowedActions } = ledger;
  const isSigned = contract?.state === 'signed';

  if (section !== 'changeOrders') {
    return (
      allowedActions.includes('record_payment') && (
        <FooterBar>
          <Button
            variant={
              isSigned || section === 'payments' ? 'primary' : 'secondary'
            }
            label={t(`payment.record.${getDefaultPaymentKind(ledger)}`)}
            onPress={() => navigation.navigate('PaymentForm', { projectId })}
          />
        </FooterBar>
      )
    );
  }
  const draft = changeOrders.find(({ status }) => status === 'draft');
  return (
    isSigned &&
    canChangeTerms(ledger, 'edit_change_orders') && (
      <FooterBar>
        {draft ? (
          <Button
            label={t('changeOrder.continueDraft')}
            onPress={() =>
              navigation.navigate('ChangeOrderDetail', {
                changeOrderId: draft.id,
              })
            }
          />
        ) : (
          <Button
            icon={Plus}
            label={t('changeOrder.create')}
            onPress={() =>
              navigation.navigate('ChangeOrderForm', { projectId })
            }
          />
        )}
      </FooterBar>
    )
  );
}
