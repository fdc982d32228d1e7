import Signature from 'lucide-react-native/icons/signature';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { isActionAllowed } from '../../../shared/review/reviewable';
import { ReviewFooter } from '../../../shared/review/ReviewFooter';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import type { ChangeOrder } from '../domain/types';
import { useChangeOrderActions } from '../hooks/useChangeOrderActions';
import { useContractText } from '../locales';
import { SigningSheet } from './SigningSheet';

/** The review controls and, after approval, the customer's confirmation. */
export function ChangeOrderFooter({
  changeOrder,
}: {
  changeOrder: ChangeOrder;
}) {
  const t = useContractText();
  const signingSheet = useDisclosure();
  const {
    submitDraft,
    approveSubmission,
    rejectSubmission,
    confirmChangeOrder,
    copyToDraft,
  } = useChangeOrderActions(changeOrder);
  const { status, version, amount, addedDays } = changeOrder;

  if (status !== 'approved') {
    return (
      <ReviewFooter
        record={changeOrder}
        onSubmit={submitDraft}
        onApprove={approveSubmission}
        onReject={rejectSubmission}
        onCreateVersion={
          status === 'rejected' ? async () => copyToDraft() : undefined
        }
      />
    );
  }
  return (
    isActionAllowed(changeOrder, 'edit') && (
      <>
        <FooterBar>
          <Button
            icon={Signature}
            label={t('changeOrder.confirm')}
            onPress={signingSheet.open}
          />
        </FooterBar>
        <SigningSheet
          {...signingSheet.props}
          title={t('changeOrder.numbered', { number: version })}
          statement={t('changeOrder.statement', {
            amount: formatMoneyChange(amount),
            count: addedDays,
          })}
          onSign={confirmChangeOrder}
        />
      </>
    )
  );
}
