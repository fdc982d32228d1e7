import Boxes from 'lucide-react-native/icons/boxes';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { ActionTile } from '../../../shared/ui/ActionTile';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetLinks } from '../hooks/useBudgetLinks';
import { useBudgetText } from '../locales';

export function DocumentTiles({ budget }: { budget: BudgetSummary }) {
  const t = useBudgetText();
  const { openQuotation, openTakeOff } = useBudgetLinks(budget);
  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon={FileText}
        label={t('menu.pdf')}
        onPress={() => openQuotation('pdf')}
      />
      <ActionTile
        icon={FileSpreadsheet}
        label={t('menu.xlsx')}
        onPress={() => openQuotation('xlsx')}
      />
      <ActionTile
        icon={Boxes}
        label={t('takeOff.shortTitle')}
        onPress={openTakeOff}
      />
    </View>
  );
}
