import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { createRevisionSchema } from '../domain/forms';
import type {
  ChangeLine,
  ContractLine,
  LineEditorProps,
} from '../domain/types';
import { useChangeOrderText } from '../locales';
import { LineSheet } from './LineSheet';

interface Props extends LineEditorProps {
  contractLine: ContractLine;
}

/** Takes the new quantity of a contract line, and saves the difference. */
export function RevisionSheet({ contractLine, onSave, ...sheetProps }: Props) {
  const t = useChangeOrderText();
  const newId = useNewRecordId();
  const { line } = sheetProps;
  const { name, groupName, qty, unit, unitPrice } = contractLine;
  const schema = createRevisionSchema(qty);
  const { form, control, createSubmitHandler } = useSchemaForm(schema, {
    newQty: line ? formatDecimal(new Big(qty).plus(line.qty)) : '',
  });
  const validValues = schema.safeParse(useWatch({ control })).data;

  function createRevision({ newQty }: { newQty: string }): ChangeLine {
    return {
      ...contractLine,
      id: line?.id ?? newId,
      contractLineId: contractLine.id,
      qty: new Big(newQty).minus(qty).toFixed(),
    };
  }

  return (
    <LineSheet
      {...sheetProps}
      title={name}
      subtitle={groupName}
      isDirty={form.formState.isDirty}
      pricing={validValues && createRevision(validValues)}
      onSubmit={createSubmitHandler(async values =>
        onSave(createRevision(values)),
      )}
    >
      <KeyValueRow
        variant="plain"
        label={t('line.contractQty')}
        value={`${formatDecimal(qty)} ${unit}`}
      />
      <KeyValueRow
        variant="plain"
        label={t('line.contractPrice')}
        value={formatMoney(unitPrice)}
      />
      <FormNumberField
        control={control}
        name="newQty"
        label={t('line.newQty')}
        hint={t('line.newQtyHint')}
        unit={unit}
        autoFocus
      />
    </LineSheet>
  );
}
