import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Signature from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import { ChangeOrderBadge } from '../../../shared/money/ChangeOrderBadge';
import { EvidenceCard } from '../../../shared/money/EvidenceCard';
import { canChangeTerms } from '../../../shared/money/permissions';
import { RecordMenu } from '../../../shared/money/RecordMenu';
import { VoidNotice } from '../../../shared/money/VoidNotice';
import type { ScreenProps } from '../../../shared/navigation/types';
import { isEditableDraft } from '../../../shared/review/reviewable';
import { ReviewHistory } from '../../../shared/review/ReviewHistory';
import { ReviewNotice } from '../../../shared/review/ReviewNotice';
import { Button } from '../../../shared/ui/Button';
import { ButtonRow } from '../../../shared/ui/ButtonRow';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { ChangeLineRows } from '../components/ChangeLineRows';
import { ChangeOrderFooter } from '../components/ChangeOrderFooter';
import { ChangeTotalsCard } from '../components/ChangeTotalsCard';
import { getChangeOrderQuery } from '../domain/queries';
import type { ChangeOrder } from '../domain/types';
import { useChangeOrderActions } from '../hooks/useChangeOrderActions';
import { useChangeOrderText } from '../locales';

export function ChangeOrderDetailScreen({
  route,
}: ScreenProps<'ChangeOrderDetail'>) {
  const t = useChangeOrderText();
  const query = useQuery(getChangeOrderQuery(route.params.changeOrderId));
  return (
    <QueryScreen query={query} title={t('title')}>
      {changeOrder => (
        <ChangeOrderDetail
          changeOrder={changeOrder}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}

interface Props {
  changeOrder: ChangeOrder;
  onRefresh: () => unknown;
}

function ChangeOrderDetail({ changeOrder, onRefresh }: Props) {
  const t = useChangeOrderText();
  const { editDraft, deleteDraft, voidChangeOrder, openPdf } =
    useChangeOrderActions(changeOrder);
  const { status, lines, addedDays, projectStage, projectActions } =
    changeOrder;
  const title = t('numbered', { number: changeOrder.version });
  const isEditable = isEditableDraft(changeOrder);
  const isVoidable = ['submitted', 'approved', 'confirmed'].includes(status);

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={changeOrder.projectName}
          actions={
            <RecordMenu
              title={title}
              actions={[
                isEditable && {
                  icon: Trash2,
                  label: t('deleteDraft'),
                  isDestructive: true,
                  onPress: deleteDraft,
                },
              ]}
              voiding={{
                isAllowed:
                  isVoidable &&
                  canChangeTerms(
                    { projectStage, allowedActions: projectActions },
                    'void_records',
                  ),
                label: t('void'),
                message: t('voidMessage'),
                onSubmit: voidChangeOrder,
              }}
            />
          }
        />
      }
      footer={<ChangeOrderFooter changeOrder={changeOrder} />}
      onRefresh={onRefresh}
    >
      <StatusNotice changeOrder={changeOrder} />
      <Card className="gap-2">
        <View className="flex-row flex-wrap-reverse items-end justify-between gap-x-3 gap-y-1">
          <Figure
            size="large"
            labelPosition="above"
            label={t('totals.change')}
            value={formatMoneyChange(changeOrder.amount)}
          />
          <ChangeOrderBadge status={status} />
        </View>
        <Text selectable>{changeOrder.reason}</Text>
        <Text variant="metadata" color="muted-foreground">
          {addedDays > 0
            ? t('movesCompletion', { count: addedDays })
            : t('keepsCompletion')}
        </Text>
      </Card>
      <ButtonRow>
        {isEditable && (
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('edit')}
            onPress={editDraft}
          />
        )}
        <Button
          variant="secondary"
          icon={FileText}
          label={t('pdf')}
          onPress={openPdf}
        />
      </ButtonRow>
      {lines.length > 0 && (
        <>
          <SectionLabel title={t('lines')} />
          <ChangeLineRows lines={lines} />
          <ChangeTotalsCard totals={changeOrder} rates={changeOrder} />
        </>
      )}
      <EvidenceCard agreement={changeOrder} />
      <ReviewHistory record={changeOrder} />
    </Screen>
  );
}

function StatusNotice({ changeOrder }: { changeOrder: ChangeOrder }) {
  const t = useChangeOrderText();
  switch (changeOrder.status) {
    case 'voided':
      return <VoidNotice record={changeOrder} />;
    case 'approved':
      return <Notice icon={Signature} message={t('awaitingCustomer')} />;
    case 'confirmed':
      return null;
    default:
      return <ReviewNotice record={changeOrder} />;
  }
}
