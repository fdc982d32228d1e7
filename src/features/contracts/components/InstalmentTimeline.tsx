import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import { AmountLines } from '../../../shared/money/AmountLines';
import { calculatePercent, isPositive } from '../../../shared/money/amounts';
import { AmountText } from '../../../shared/money/AmountText';
import { Card } from '../../../shared/ui/Card';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { TimelineItem } from '../../../shared/ui/TimelineItem';
import type { InstalmentSummary } from '../domain/types';
import { useTriggerText } from '../hooks/useTriggerText';
import { useContractText } from '../locales';
import { INSTALMENT_TONES, InstalmentBadge } from './badges';

const STATUS_ICONS = {
  upcoming: CircleDashed,
  needs_stage: Unlink,
  due: Clock,
  overdue: TriangleAlert,
  settled: Check,
  cancelled: Ban,
};

export function InstalmentTimeline({
  instalments,
}: {
  instalments: readonly InstalmentSummary[];
}) {
  return (
    <View>
      {instalments.map((instalment, index) => (
        <TimelineItem
          key={instalment.id}
          icon={STATUS_ICONS[instalment.status]}
          tone={INSTALMENT_TONES[instalment.status]}
          isLast={index === instalments.length - 1}
        >
          <InstalmentCard instalment={instalment} />
        </TimelineItem>
      ))}
    </View>
  );
}

function InstalmentCard({ instalment }: { instalment: InstalmentSummary }) {
  const t = useContractText();
  const navigation = useNavigation();
  const getTriggerText = useTriggerText();
  const { id, name, amount, paidAmount, unpaidAmount } = instalment;
  return (
    <Card
      className="gap-2"
      onPress={() =>
        navigation.navigate('InstalmentDetail', { instalmentId: id })
      }
    >
      <AmountLines
        title={name}
        amount={<AmountText>{formatMoney(amount)}</AmountText>}
        subtitle={getTriggerText(instalment)}
        detail={<InstalmentBadge instalment={instalment} />}
      />
      {isPositive(paidAmount) && isPositive(unpaidAmount) && (
        <>
          <ProgressBar
            tone="success"
            percent={calculatePercent(paidAmount, amount)}
            label={t('instalment.paid')}
          />
          <Text variant="metadata" color="muted-foreground" isTabular>
            {t('instalment.leftToPay', { amount: formatMoney(unpaidAmount) })}
          </Text>
        </>
      )}
    </Card>
  );
}
