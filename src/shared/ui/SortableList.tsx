import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactNode } from 'react';
import Sortable from 'react-native-sortables';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';
import { useUiText } from './locales';

interface Props<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item in the label and the menu of its handle. */
  getLabel: (item: Item) => string;
  /** Render `handle` in the row. Dragging it reorders; tapping it offers Move up and Move down. */
  renderItem: (item: Item, handle: ReactNode, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
  gap?: number;
}

export function SortableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  gap = 0,
}: Props<Item>) {
  const t = useUiText();
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const menuIndex = items.findIndex(item => getKey(item) === menuKey);

  function moveMenuItem(offset: number) {
    const reorderedItems = items.filter((_item, index) => index !== menuIndex);
    reorderedItems.splice(menuIndex + offset, 0, items[menuIndex]);
    onReorder(reorderedItems);
  }

  function renderHandle(item: Item) {
    return (
      <Sortable.Handle>
        <IconButton
          icon={GripVertical}
          color="muted-foreground"
          label={t('sort.reorder', { label: getLabel(item) })}
          isDisabled={items.length < 2}
          onPress={() => setMenuKey(getKey(item))}
        />
      </Sortable.Handle>
    );
  }

  return (
    <>
      <Sortable.Grid
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) =>
          renderItem(item, renderHandle(item), index)
        }
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) {
            onReorder(data);
          }
        }}
        columns={1}
        rowGap={gap}
        customHandle
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        overDrag="vertical"
      />
      <ActionSheet
        isOpen={menuIndex >= 0}
        onClose={() => setMenuKey(null)}
        title={menuIndex >= 0 ? getLabel(items[menuIndex]) : ''}
        actions={[
          menuIndex > 0 && {
            icon: ArrowUp,
            label: t('sort.moveUp'),
            onPress: () => moveMenuItem(-1),
          },
          menuIndex < items.length - 1 && {
            icon: ArrowDown,
            label: t('sort.moveDown'),
            onPress: () => moveMenuItem(1),
          },
        ]}
      />
    </>
  );
}
