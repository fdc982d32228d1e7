import { StackActions, useNavigation } from '@react-navigation/native';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import type { Customer } from '../domain/customer';
import { customerSchema, getCustomerFormValues } from '../domain/customerForm';
import { useDuplicatePhoneCheck } from './useDuplicatePhoneCheck';

/** Edits `customer`, or creates one if it is undefined. */
export function useCustomerForm(customer?: Customer) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const newId = useNewRecordId();
  const id = customer?.id ?? newId;
  const confirmPhone = useDuplicatePhoneCheck(id);
  const { form, control, createSubmitHandler } = useSchemaForm(
    customerSchema,
    getCustomerFormValues(customer),
  );
  const { isDirty, dirtyFields } = form.formState;
  const sendEdit = useBaseVersion(customer);
  const { allowLeave } = useDiscardGuard(isDirty);

  const submit = createSubmitHandler(async values => {
    if (
      values.phone !== customer?.phone &&
      !(await confirmPhone(values.phone))
    ) {
      return;
    }
    if (customer) {
      await sendEdit(customer, pickDirtyValues(values, dirtyFields), body =>
        write(['customer'], api =>
          api.PATCH('/customers/{customer_id}', {
            params: { path: { customer_id: id } },
            body,
          }),
        ),
      );
    } else {
      await write(['customer'], api =>
        api.POST('/customers', { body: { ...values, id } }),
      );
    }
    allowLeave();
    navigation.dispatch(
      customer
        ? StackActions.pop()
        : StackActions.replace('CustomerDetail', { customerId: id }),
    );
  });

  return { control, submit };
}
