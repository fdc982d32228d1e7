import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import { getFieldErrorMessage } from '../../../shared/errors/errorMessages';
import {
  createOptionalDecimalSchema,
  MONEY_LIMITS,
} from '../../../shared/forms/fieldSchemas';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import {
  formatPercentInput,
  optionalRateSchema,
} from '../../../shared/forms/rateSchemas';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { hasDiscount, type Budget } from '../domain/budget';
import { recalculateTotals } from '../domain/calculation';
import { useBudgetAutosaves } from './useBudgetAutosaves';

const adjustmentsSchema = z.object({
  feeRateOverride: optionalRateSchema,
  taxRateOverride: optionalRateSchema,
  discount: createOptionalDecimalSchema(MONEY_LIMITS).transform(
    discount => discount ?? '0',
  ),
});

export function useAdjustmentsForm(draft: Budget, onDone: () => void) {
  const { addEdits } = useBudgetAutosaves()(draft.id);
  const { form, control, createSubmitHandler } = useSchemaForm(
    adjustmentsSchema,
    {
      feeRateOverride: formatPercentInput(draft.feeRateOverride),
      taxRateOverride: formatPercentInput(draft.taxRateOverride),
      discount: hasDiscount(draft) ? formatDecimal(draft.discount) : '',
    },
  );
  const { dirtyFields, isDirty } = form.formState;
  const typedValues = adjustmentsSchema.safeParse(useWatch({ control })).data;
  const preview = recalculateTotals({ ...draft, ...typedValues });

  const applyAdjustments = createSubmitHandler(async values => {
    const { total } = recalculateTotals({ ...draft, ...values });
    if (new Big(values.discount).gt(total)) {
      form.setError('discount', {
        message: getFieldErrorMessage('too_large', formatMoney(total)),
      });
      return;
    }
    if (isDirty) {
      addEdits({
        type: 'adjust',
        changes: pickDirtyValues(values, dirtyFields),
      });
    }
    onDone();
  });

  return { control, isDirty, preview, applyAdjustments };
}
