import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';
import { formatDecimal } from '../../../shared/domain/decimals';
import { useFormulaText } from '../../../shared/formulas/locales';
import { UnitPrice } from '../../../shared/pickers/prices/UnitPrice';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import type { EditedLine } from '../domain/budgetTemplates';
import { useCatalogText } from '../locales';

interface Props {
  line: EditedLine;
  onPress: () => void;
}

export function TemplateLineRow({
  line: { priceItem, source, heightM, qty },
  onPress,
}: Props) {
  const t = useCatalogText();
  const tFormula = useFormulaText();

  function renderQuantity() {
    if (source === 'fixed') {
      return (
        <StatusBadge label={`${formatDecimal(qty ?? 0)} ${priceItem.unit}`} />
      );
    }
    const label = heightM
      ? t('budgets.wallTo', { height: formatDecimal(heightM) })
      : tFormula(source);
    return <StatusBadge tone="info" icon={Link} label={label} />;
  }

  return (
    <ListRow
      title={priceItem.name}
      trailing={
        <UnitPrice unitPrice={priceItem.unitPrice} unit={priceItem.unit} />
      }
      onPress={onPress}
    >
      <View className="flex-row pt-1">{renderQuantity()}</View>
    </ListRow>
  );
}
