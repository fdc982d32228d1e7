import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormSheet } from '../../../shared/components/FormSheet';
import { calculateLineAmount } from '../../../shared/domain/budgets';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import type { ChangeLine, LineEditorProps } from '../domain/types';
import { useChangeOrderText } from '../locales';

interface Props extends Omit<LineEditorProps, 'onSave'> {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  /** The signed quantity and the price that the fields hold. Undefined while they are invalid. */
  pricing?: Pick<ChangeLine, 'qty' | 'unitPrice'>;
  onSubmit: () => unknown;
  children: ReactNode;
}

/** The frame of a line's editor, which shows the line's amount under the fields. */
export function LineSheet({
  line,
  pricing,
  onRemove,
  children,
  ...sheetProps
}: Props) {
  const t = useChangeOrderText();
  return (
    <FormSheet
      {...sheetProps}
      submitLabel={t('line.save')}
      onDelete={line && (() => onRemove(line))}
    >
      {children}
      <View className="rounded-control bg-muted px-3 py-2.5">
        <KeyValueRow
          variant="plain"
          label={t('line.amount')}
          value={
            pricing
              ? formatMoneyChange(
                  calculateLineAmount(pricing.qty, pricing.unitPrice),
                )
              : '—'
          }
        />
      </View>
    </FormSheet>
  );
}
