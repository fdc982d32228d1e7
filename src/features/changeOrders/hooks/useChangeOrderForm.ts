import { StackActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { calculateChangeTotals } from '../domain/changeOrders';
import { changeOrderSchema } from '../domain/forms';
import type { ChangeLine, ChangeOrder, ContractSummary } from '../domain/types';

export interface ChangeOrderFormOptions {
  projectId: string;
  contract: ContractSummary;
  /** Supplies the initial values. It is the draft to update, unless `isCopy`. */
  source?: ChangeOrder;
  isCopy?: boolean;
}

export function useChangeOrderForm({
  projectId,
  contract,
  source,
  isCopy,
}: ChangeOrderFormOptions) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const id = useNewRecordId();
  const draft = isCopy ? undefined : source;
  const sendEdit = useBaseVersion(draft);
  const { form, control, createSubmitHandler } = useSchemaForm(
    changeOrderSchema,
    {
      reason: source?.reason ?? '',
      addedDays: String(source?.addedDays ?? 0),
      lines: source?.lines ?? [],
    },
    { quantity_exceeds_contract: 'lines' },
  );
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { field, fieldState } = useController({ control, name: 'lines' });
  const { value: lines, onChange: setLines } = field;

  /** Replaces the lines with the same ids, and appends the others. */
  function saveLines(savedLines: readonly ChangeLine[]) {
    const linesById = new Map(
      [...lines, ...savedLines].map(line => [line.id, line]),
    );
    setLines([...linesById.values()]);
  }

  const submit = createSubmitHandler(async values => {
    const body = { ...values, lines: values.lines.map(toLineInput) };
    if (draft) {
      await sendEdit(draft, body, edit =>
        write(['change_order'], api =>
          api.PATCH('/change-orders/{change_order_id}', {
            params: { path: { change_order_id: draft.id } },
            body: edit,
          }),
        ),
      );
    } else {
      await write(['change_order'], api =>
        api.POST('/change-orders', { body: { ...body, id, projectId } }),
      );
    }
    allowLeave();
    // A form with a source was opened from a change order's screen, which `popTo` reuses.
    const createAction = source ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(
      createAction('ChangeOrderDetail', { changeOrderId: draft?.id ?? id }),
    );
  });

  return {
    control,
    draft,
    lines,
    linesError: fieldState.error?.message,
    totals: calculateChangeTotals(lines, contract),
    saveLines,
    removeLine: (line: ChangeLine) =>
      setLines(lines.filter(other => other.id !== line.id)),
    submit,
  };
}

function toLineInput({
  id,
  contractLineId,
  category,
  name,
  unit,
  unitPrice,
  qty,
}: ChangeLine) {
  return { id, contractLineId, category, name, unit, unitPrice, qty };
}
