import FileUp from 'lucide-react-native/icons/file-up';
import List from 'lucide-react-native/icons/list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { PriceItemPickerSheet } from '../../../shared/pickers/prices/PriceItemPickerSheet';
import type { PriceItem } from '../../../shared/queries/catalog';
import { LineSheet } from '../components/LineSheet';
import { PickedItemsSheet } from '../components/PickedItemsSheet';
import type { Budget, BudgetLine } from '../domain/budget';
import { createBlankLine, createPriceListLine } from '../domain/newLines';
import { useBudgetText } from '../locales';
import { useBudgetActions } from './useBudgetActions';
import { useBudgetLinks } from './useBudgetLinks';
import { useLineEditing } from './useLineEditing';
import { useTemplateChoice } from './useTemplateChoice';

/** The ways to add lines to a draft. Render `sourceSheets`. */
export function useLineSources(draft: Budget) {
  const t = useBudgetText();
  const pricePicker = useDisclosure();
  const [pickedItems, setPickedItems] = useState<readonly PriceItem[] | null>(
    null,
  );
  const [blankLine, setBlankLine] = useState<BudgetLine | null>(null);
  const { addLines } = useLineEditing(draft);
  const { openImport } = useBudgetLinks(draft);
  const { chooseTemplate, templateSheet } = useTemplateChoice(
    useBudgetActions(draft).generateLines,
  );

  function addPriceItems(items: readonly PriceItem[]) {
    if (draft.rooms.length > 0) {
      setPickedItems(items);
    } else {
      addLines(
        items.map(item =>
          createPriceListLine(item, null, { kind: 'manual', heightM: null }),
        ),
      );
    }
  }

  const sources = {
    priceList: {
      icon: List,
      label: t('add.priceList'),
      description: t('add.priceListHint'),
      onPress: pricePicker.open,
    },
    generate: {
      icon: Ruler,
      label: t('add.generate'),
      description: t('add.generateHint'),
      onPress: chooseTemplate,
    },
    custom: {
      icon: PencilLine,
      label: t('add.custom'),
      description: t('add.customHint'),
      onPress: () => setBlankLine(createBlankLine()),
    },
    import: {
      icon: FileUp,
      label: t('add.import'),
      description: t('add.importHint'),
      onPress: openImport,
    },
  };

  const sourceSheets = (
    <>
      <PriceItemPickerSheet {...pricePicker.props} onPick={addPriceItems} />
      {pickedItems && (
        <PickedItemsSheet
          draft={draft}
          items={pickedItems}
          onClose={() => setPickedItems(null)}
        />
      )}
      {blankLine && (
        <LineSheet
          isNew
          draft={draft}
          line={blankLine}
          onClose={() => setBlankLine(null)}
        />
      )}
      {templateSheet}
    </>
  );
  return { sources, sourceSheets };
}
