import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FormSheet } from '../../../shared/components/FormSheet';
import { useFormulaText } from '../../../shared/formulas/locales';
import {
  getBudgetTemplatesQuery,
  type PriceItem,
} from '../../../shared/queries/catalog';
import { ChoiceChips } from '../../../shared/ui/ChoiceChips';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { SelectField } from '../../../shared/ui/SelectField';
import type { Budget } from '../domain/budget';
import { FORMULA_KINDS } from '../domain/lineText';
import {
  createPriceListLine,
  proposeQuantitySource,
  type QuantitySource,
} from '../domain/newLines';
import { useLineEditing } from '../hooks/useLineEditing';
import { useBudgetText } from '../locales';

interface Props {
  draft: Budget;
  items: readonly PriceItem[];
  onClose: () => void;
}

/** Adds a line for each picked price item in each chosen room. Mount it to open it. */
export function PickedItemsSheet({ draft, items, onClose }: Props) {
  const t = useBudgetText();
  const tFormula = useFormulaText();
  const { addLines } = useLineEditing(draft);
  const templates = useQuery(getBudgetTemplatesQuery()).data?.items ?? [];
  const [roomIds, setRoomIds] = useState<string[]>([]);
  const [kindsByItemId, setKindsByItemId] = useState<
    Record<string, QuantitySource['kind']>
  >({});
  const rooms = draft.rooms.filter(room => roomIds.includes(room.id));
  const sourceOptions = [
    { value: 'manual' as const, label: t('add.manualQuantity') },
    ...FORMULA_KINDS.map(kind => ({ value: kind, label: tFormula(kind) })),
  ];

  function getQuantitySource(item: PriceItem): QuantitySource {
    const proposal = proposeQuantitySource(item, templates);
    return { ...proposal, kind: kindsByItemId[item.id] ?? proposal.kind };
  }

  function addPickedLines() {
    const lines = (rooms.length > 0 ? rooms : [null]).flatMap(room =>
      items.map(item =>
        createPriceListLine(item, room, getQuantitySource(item)),
      ),
    );
    if (addLines(lines)) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('add.roomsTitle')}
      onClose={onClose}
      isDirty
      submitLabel={t('add.confirm', {
        count: items.length * Math.max(rooms.length, 1),
      })}
      onSubmit={addPickedLines}
    >
      <ChoiceChips<string>
        isMultiple
        label={t('add.rooms')}
        hint={t('add.roomsHint')}
        options={draft.rooms.map(room => ({
          value: room.id,
          label: room.name,
        }))}
        value={roomIds}
        onChange={setRoomIds}
      />
      <SectionLabel title={t('line.qtyMode')} />
      {items.map(item => (
        <SelectField<QuantitySource['kind']>
          key={item.id}
          label={item.name}
          options={sourceOptions}
          value={getQuantitySource(item).kind}
          onChange={kind =>
            setKindsByItemId({ ...kindsByItemId, [item.id]: kind })
          }
        />
      ))}
    </FormSheet>
  );
}
