import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { SortableList } from '../../../shared/ui/SortableList';
import type { TemplateEditor } from '../hooks/useTemplateEditor';
import { NoItemsCard } from './NoItemsCard';

export interface OrderedItemSheetProps<Item> {
  /** Undefined for a new item. */
  item?: Item;
  onSave: (item: Item) => void;
  onRemove?: () => void;
  onClose: () => void;
}

interface Props<Item extends { id: string }> {
  editor: TemplateEditor<Item>;
  title: string;
  addLabel: string;
  emptyMessage: string;
  getLabel: (item: Item) => string;
  /** The badges and text under the label. */
  renderDetails: (item: Item, index: number) => ReactNode;
  itemSheet: ComponentType<OrderedItemSheetProps<Item>>;
}

/** A template's items, which are reordered by dragging and edited in `itemSheet`. */
export function OrderedItems<Item extends { id: string }>({
  editor,
  title,
  addLabel,
  emptyMessage,
  getLabel,
  renderDetails,
  itemSheet: ItemSheet,
}: Props<Item>) {
  const [sheet, setSheet] = useState<{ item?: Item }>();
  const openItem = sheet?.item;
  return (
    <>
      <SectionLabel
        title={title}
        action={{ icon: Plus, label: addLabel, onPress: () => setSheet({}) }}
      />
      {editor.items.length === 0 ? (
        <NoItemsCard message={emptyMessage} />
      ) : (
        <SortableList
          items={editor.items}
          getKey={item => item.id}
          getLabel={getLabel}
          onReorder={editor.setItems}
          gap={8}
          renderItem={(item, handle, index) => (
            <Card hasPadding={false}>
              <ListRow
                title={getLabel(item)}
                action={handle}
                onPress={() => setSheet({ item })}
              >
                <View className="flex-row flex-wrap items-center gap-2 pt-1">
                  {renderDetails(item, index)}
                </View>
              </ListRow>
            </Card>
          )}
        />
      )}
      {sheet && (
        <ItemSheet
          item={openItem}
          onSave={editor.putItem}
          onRemove={openItem && (() => editor.removeItem(openItem.id))}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
