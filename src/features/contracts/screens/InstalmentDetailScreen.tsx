import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoney } from '../../../shared/domain/decimals';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { AmountProgress } from '../../../shared/money/AmountProgress';
import { isPositive } from '../../../shared/money/amounts';
import { canChangeTerms } from '../../../shared/money/permissions';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { InstalmentBadge } from '../components/badges';
import { LedgerLinkRow } from '../components/LedgerLinkRow';
import { TriggerSheet } from '../components/TriggerSheet';
import { getInstalmentQuery } from '../domain/queries';
import type { Instalment } from '../domain/types';
import { useTriggerText } from '../hooks/useTriggerText';
import { useContractText } from '../locales';

export function InstalmentDetailScreen({
  route,
}: ScreenProps<'InstalmentDetail'>) {
  const t = useContractText();
  const query = useQuery(getInstalmentQuery(route.params.instalmentId));
  return (
    <QueryScreen query={query} title={t('instalment.title')}>
      {instalment => <InstalmentDetail instalment={instalment} />}
    </QueryScreen>
  );
}

function InstalmentDetail({ instalment }: { instalment: Instalment }) {
  const t = useContractText();
  const navigation = useNavigation();
  const getTriggerText = useTriggerText();
  const triggerSheet = useDisclosure();
  const { projectId, amount, originalAmount, paidAmount, unpaidAmount } =
    instalment;
  const isUnpaid = isPositive(unpaidAmount);
  const canEdit = isUnpaid && canChangeTerms(instalment, 'record_payment');

  return (
    <Screen
      header={
        <StackHeader
          title={instalment.name}
          subtitle={instalment.projectName}
          trailing={<InstalmentBadge instalment={instalment} />}
        />
      }
      footer={
        canEdit && (
          <FooterBar>
            <Button
              label={t('payment.record.payment')}
              onPress={() => navigation.navigate('PaymentForm', { projectId })}
            />
          </FooterBar>
        )
      }
    >
      {instalment.status === 'needs_stage' && (
        <Notice
          tone="warning"
          message={t('instalment.needsStage', { stage: instalment.stageName })}
          action={
            canEdit
              ? {
                  label: t('instalment.chooseStage'),
                  onPress: triggerSheet.open,
                }
              : undefined
          }
        />
      )}
      <Card className="gap-3">
        <View>
          <Figure
            size="large"
            labelPosition="above"
            label={getTriggerText(instalment)}
            value={formatMoney(amount)}
          />
          {originalAmount !== amount && (
            <Text variant="metadata" color="muted-foreground">
              {t('instalment.reducedFrom', {
                amount: formatMoney(originalAmount),
              })}
            </Text>
          )}
        </View>
        <AmountProgress
          part={paidAmount}
          whole={amount}
          partLabel={t('instalment.paid')}
          endFigure={{
            value: formatMoney(unpaidAmount),
            label: t('instalment.unpaid'),
          }}
        />
      </Card>
      <RowGroup>
        {canEdit && (
          <ListRow
            leading={<IconTile icon={CalendarClock} tone="info" />}
            title={t('instalment.changeTrigger')}
            onPress={triggerSheet.open}
          />
        )}
        <LedgerLinkRow projectId={projectId} />
      </RowGroup>
      <Text variant="metadata" color="muted-foreground">
        {t('instalment.settlementOrder')}
      </Text>
      {triggerSheet.props.isOpen && (
        <TriggerSheet
          instalment={instalment}
          onClose={triggerSheet.props.onClose}
        />
      )}
    </Screen>
  );
}
