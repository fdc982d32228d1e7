import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt-japanese-yen';
import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { AmountText } from '../../../shared/money/AmountText';
import { EntryRow } from '../../../shared/money/EntryRow';
import { IconTile } from '../../../shared/ui/IconTile';
import type { Cost } from '../domain/types';
import { useCostText } from '../locales';

const KIND_ICONS = { material: Package, labour: HardHat, other: Receipt };
const KIND_TONES = {
  material: 'teal',
  labour: 'violet',
  other: 'neutral',
} as const;

export function CostRow({ cost }: { cost: Cost }) {
  const t = useCostText();
  const navigation = useNavigation();
  const { formatRelativeDate } = useCompanyDates();
  const { id, kind } = cost;
  return (
    <EntryRow
      title={cost.payee}
      subtitle={joinDetails(cost.category, t(`kinds.${kind}`))}
      leading={<IconTile icon={KIND_ICONS[kind]} tone={KIND_TONES[kind]} />}
      amount={<AmountText>{formatMoney(cost.amount)}</AmountText>}
      detail={formatRelativeDate(cost.incurredOn)}
      onPress={() => navigation.navigate('CostForm', { costId: id })}
    />
  );
}
