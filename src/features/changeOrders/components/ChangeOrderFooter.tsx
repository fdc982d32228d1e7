import Signature from 'lucide-react-native/icons/signature';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { SigningSheet } from '../../../shared/money/SigningSheet';
import { isActionAllowed } from '../../../shared/review/reviewable';
import { ReviewFooter } from '../../../shared/review/ReviewFooter';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import type { ChangeOrder } from '../domain/types';
import { useChangeOrderActions } from '../hooks/useChangeOrderActions';
import { useChangeOrderText } from '../locales';

/** The review controls and, after approval, the customer's confirmation. */
export function ChangeOrderFooter({
  changeOrder,
}: {
  changeOrder: ChangeOrder;
}) {
  const t = useChangeOrderText();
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
            label={t('confirm')}
            onPress={signingSheet.open}
          />
        </FooterBar>
        <SigningSheet
          {...signingSheet.props}
          title={t('numbered', { number: version })}
          statement={t(addedDays > 0 ? 'statement' : 'statementWithoutDays', {
            amount: formatMoneyChange(amount),
            count: addedDays,
          })}
          onSign={confirmChangeOrder}
        />
      </>
    )
  );
}
