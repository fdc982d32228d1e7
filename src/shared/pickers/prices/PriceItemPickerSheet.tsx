import { useState, type ReactNode } from 'react';
import { QueryList } from '../../components/QueryList';
import { formatMoney } from '../../domain/decimals';
import { joinDetails } from '../../domain/text';
import type { PriceItem } from '../../queries/catalog';
import { Button } from '../../ui/Button';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { usePricePickerText } from './locales';
import { PriceItemFilters } from './PriceItemFilters';
import { usePriceItemSearch } from './usePriceItemSearch';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** Receives the items in the order of selection. The sheet then closes. */
  onPick: (items: PriceItem[]) => void;
  subtitle?: string;
  /** Stays above the search field, such as a choice of rooms. */
  header?: ReactNode;
}

/** Selects several price items. The selection survives a new search, and ends with the sheet. */
export function PriceItemPickerSheet({ isOpen, ...sheetProps }: Props) {
  return isOpen ? <OpenPickerSheet {...sheetProps} /> : null;
}

function OpenPickerSheet({
  onClose,
  onPick,
  subtitle,
  header,
}: Omit<Props, 'isOpen'>) {
  const t = usePricePickerText();
  const search = usePriceItemSearch();
  const [selectedItems, setSelectedItems] = useState<PriceItem[]>([]);
  const count = selectedItems.length;

  function setIsSelected(item: PriceItem, isSelected: boolean) {
    const otherItems = selectedItems.filter(({ id }) => id !== item.id);
    setSelectedItems(isSelected ? [...otherItems, item] : otherItems);
  }

  function pickItems() {
    onPick(selectedItems);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('title')}
      subtitle={subtitle}
      body="list"
      header={
        <>
          {header}
          <PriceItemFilters search={search} />
        </>
      }
      footer={
        <Button
          label={count ? t('add', { count }) : t('selectItems')}
          isDisabled={count === 0}
          onPress={pickItems}
        />
      }
    >
      <QueryList
        query={search.query}
        layout="grouped"
        isFiltered={search.isFiltered}
        renderItem={item => (
          <CheckboxRow
            title={item.name}
            subtitle={joinDetails(
              `${formatMoney(item.unitPrice)}/${item.unit}`,
              item.note || item.category,
            )}
            value={selectedItems.some(({ id }) => id === item.id)}
            onChange={isSelected => setIsSelected(item, isSelected)}
          />
        )}
        empty={
          <EmptyState
            isCompact
            illustration="document"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
