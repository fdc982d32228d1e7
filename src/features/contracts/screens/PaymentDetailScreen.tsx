import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { RecordMenu } from '../../../shared/money/RecordMenu';
import { VoidNotice } from '../../../shared/money/VoidNotice';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Avatar } from '../../../shared/ui/Avatar';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { LedgerLinkRow } from '../components/LedgerLinkRow';
import { PaymentIcon } from '../components/PaymentIcon';
import { getPaymentQuery } from '../domain/queries';
import type { Payment } from '../domain/types';
import { useContractText } from '../locales';

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>) {
  const t = useContractText();
  const query = useQuery(getPaymentQuery(route.params.paymentId));
  return (
    <QueryScreen query={query} title={t('payment.kinds.payment')}>
      {payment => <PaymentDetail payment={payment} />}
    </QueryScreen>
  );
}

function PaymentDetail({ payment }: { payment: Payment }) {
  const t = useContractText();
  const write = useApiWrite();
  const { formatDate, formatDateTime } = useCompanyDates();
  const { id, kind, note, voucher, voidedAt } = payment;
  const title = t(`payment.kinds.${kind}`);

  function voidPayment(reason: string) {
    return write(['payment'], api =>
      api.POST('/payments/{payment_id}/void', {
        params: { path: { payment_id: id } },
        body: { reason },
      }),
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={payment.projectName}
          actions={
            <RecordMenu
              title={`${title} ${formatMoney(payment.amount)}`}
              voiding={{
                isAllowed:
                  !voidedAt && payment.allowedActions.includes('void_records'),
                label: t('payment.void'),
                message: t('payment.voidMessage'),
                onSubmit: voidPayment,
              }}
            />
          }
        />
      }
    >
      <VoidNotice record={payment} />
      <Card className="items-center gap-2 py-6">
        <PaymentIcon payment={payment} />
        <Figure
          size="large"
          align="center"
          value={formatMoney(payment.signedAmount)}
          label={joinDetails(
            t(`payment.methods.${payment.method}`),
            formatDate(payment.paidOn),
          )}
          color={voidedAt ? 'muted-foreground' : undefined}
        />
        {note !== '' && (
          <Text selectable className="text-center">
            {note}
          </Text>
        )}
      </Card>
      {voucher && (
        <>
          <SectionLabel title={t('payment.voucher')} />
          <View className="w-2/5">
            <PhotoGallery photos={[voucher]} size="fill" />
          </View>
        </>
      )}
      <RowGroup>
        <ListRow
          leading={<Avatar name={payment.author.displayName} />}
          title={payment.author.displayName}
          subtitle={t('payment.recordedAt', {
            time: formatDateTime(payment.createdAt),
          })}
        />
        <LedgerLinkRow projectId={payment.projectId} section="payments" />
      </RowGroup>
      {!voidedAt && (
        <Text variant="metadata" color="muted-foreground">
          {t('payment.immutable')}
        </Text>
      )}
    </Screen>
  );
}
