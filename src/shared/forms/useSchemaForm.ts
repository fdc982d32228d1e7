import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage, getFieldErrorMessage } from '../errors/errorMessages';
import { useErrorToast } from '../errors/useErrorToast';
import { ApiError } from '../infrastructure/api/ApiError';

/** A react-hook-form form that is validated by `schema` and reports the server's errors. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  /** Error codes of the whole request that belong beside one field. */
  fieldsByErrorCode: Record<string, FieldPath<Input>> = {},
) {
  const showError = useErrorToast();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema as z.ZodType<FieldValues, Input>) as never,
    defaultValues: defaultValues as DefaultValues<Input>,
  });

  function reportError(error: unknown): void {
    if (error instanceof ApiError && error.code in fieldsByErrorCode) {
      form.setError(fieldsByErrorCode[error.code], {
        message: getErrorMessage(error),
      });
      return;
    }
    const fieldErrors =
      error instanceof ApiError ? error.body.fieldErrors ?? [] : [];
    const visibleErrors = fieldErrors.filter(
      ({ field }) => get(form.getValues(), field) !== undefined,
    );
    for (const { field, code, limit } of visibleErrors) {
      form.setError(field as FieldPath<Input>, {
        message: getFieldErrorMessage(code, limit),
      });
    }
    if (visibleErrors.length === 0) {
      showError(error);
    }
  }

  /** Returns the save button's handler. If `save` rejects, the error shows and the input stays. */
  function createSubmitHandler(
    save: (values: Output) => Promise<unknown>,
  ): () => Promise<unknown> {
    const submit = form.handleSubmit(values => save(values).catch(reportError));
    return () => submit();
  }

  return { form, control: form.control, createSubmitHandler };
}
