import Big from 'big.js';
import { FormSheet } from '../../../shared/components/FormSheet';
import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { createRevisionSchema } from '../domain/forms';
import type { ContractLine, LineEditorProps } from '../domain/types';
import { useChangeOrderText } from '../locales';

interface Props extends LineEditorProps {
  contractLine: ContractLine;
}

/** Takes the new quantity of a contract line, and saves the difference. */
export function RevisionSheet({
  contractLine,
  line,
  onSave,
  onRemove,
  onClose,
}: Props) {
  const t = useChangeOrderText();
  const newId = useNewRecordId();
  const { name, groupName, qty, unit, unitPrice } = contractLine;
  const { form, control, createSubmitHandler } = useSchemaForm(
    createRevisionSchema(qty),
    {
      newQty: line ? formatDecimal(new Big(qty).plus(line.qty)) : '',
    },
  );
  const submit = createSubmitHandler(async ({ newQty }) =>
    onSave({
      ...contractLine,
      id: line?.id ?? newId,
      contractLineId: contractLine.id,
      qty: new Big(newQty).minus(qty).toFixed(),
    }),
  );

  return (
    <FormSheet
      title={name}
      subtitle={groupName}
      isDirty={form.formState.isDirty}
      submitLabel={t('line.save')}
      onSubmit={submit}
      onDelete={line && (() => onRemove(line))}
      onClose={onClose}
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
    </FormSheet>
  );
}
