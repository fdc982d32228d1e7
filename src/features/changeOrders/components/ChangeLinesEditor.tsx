import { useQuery } from '@tanstack/react-query';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { View } from 'react-native';
import { listCategories } from '../../../shared/domain/categories';
import { PriceItemPickerSheet } from '../../../shared/pickers/prices/PriceItemPickerSheet';
import { ActionTile } from '../../../shared/ui/ActionTile';
import { Notice } from '../../../shared/ui/Notice';
import { Text } from '../../../shared/ui/Text';
import { createLineFromPriceItem } from '../domain/changeOrders';
import { getContractLinesQuery } from '../domain/queries';
import type {
  ChangeLine,
  ContractLine,
  ContractSummary,
} from '../domain/types';
import { useChangeOrderText } from '../locales';
import { ChangeLineRows } from './ChangeLineRows';
import { ContractLineSheet } from './ContractLineSheet';
import { FreeLineSheet } from './FreeLineSheet';
import { RevisionSheet } from './RevisionSheet';

type OpenSheet =
  | { kind: 'freeLine'; line?: ChangeLine }
  | { kind: 'contractLines' | 'priceItems' }
  | { kind: 'revision'; contractLine: ContractLine };

interface Props {
  contract: ContractSummary;
  lines: readonly ChangeLine[];
  error?: string;
  onSave: (lines: ChangeLine[]) => void;
  onRemove: (line: ChangeLine) => void;
}

export function ChangeLinesEditor({
  contract,
  lines,
  error,
  onSave,
  onRemove,
}: Props) {
  const t = useChangeOrderText();
  const query = useQuery(getContractLinesQuery(contract.id));
  const contractLines = query.data?.items ?? [];
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);

  function openLine(line: ChangeLine) {
    const contractLine = contractLines.find(
      ({ id }) => id === line.contractLineId,
    );
    if (contractLine) {
      setSheet({ kind: 'revision', contractLine });
    } else {
      // While the contract's lines are missing, their sheet shows the loading or error state.
      setSheet(
        line.contractLineId
          ? { kind: 'contractLines' }
          : { kind: 'freeLine', line },
      );
    }
  }

  const editorProps = {
    onClose: closeSheet,
    onSave(line: ChangeLine) {
      onSave([line]);
      closeSheet();
    },
    onRemove(line: ChangeLine) {
      onRemove(line);
      closeSheet();
    },
  };

  return (
    <>
      {lines.length > 0 ? (
        <ChangeLineRows lines={lines} onOpen={openLine} />
      ) : (
        <Text color="muted-foreground">{t('line.empty')}</Text>
      )}
      {error && <Notice tone="destructive" message={error} />}
      <View className="flex-row gap-2">
        <ActionTile
          icon={Plus}
          label={t('line.add')}
          onPress={() => setSheet({ kind: 'freeLine' })}
        />
        <ActionTile
          icon={Tags}
          label={t('line.fromPriceList')}
          onPress={() => setSheet({ kind: 'priceItems' })}
        />
        {contract.budgetId && (
          <ActionTile
            icon={FilePenLine}
            label={t('line.reviseQuantity')}
            onPress={() => setSheet({ kind: 'contractLines' })}
          />
        )}
      </View>
      <PriceItemPickerSheet
        isOpen={sheet?.kind === 'priceItems'}
        onClose={closeSheet}
        onPick={items => onSave(items.map(createLineFromPriceItem))}
      />
      {sheet?.kind === 'freeLine' && (
        <FreeLineSheet
          {...editorProps}
          line={sheet.line}
          categories={listCategories(contractLines)}
        />
      )}
      {sheet?.kind === 'contractLines' && (
        <ContractLineSheet
          query={query}
          onClose={closeSheet}
          onSelect={contractLine =>
            setSheet({ kind: 'revision', contractLine })
          }
        />
      )}
      {sheet?.kind === 'revision' && (
        <RevisionSheet
          {...editorProps}
          contractLine={sheet.contractLine}
          line={lines.find(
            ({ contractLineId }) => contractLineId === sheet.contractLine.id,
          )}
        />
      )}
    </>
  );
}
