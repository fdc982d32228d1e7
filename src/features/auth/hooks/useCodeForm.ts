import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { unwrapResult } from '../../../shared/infrastructure/api/ApiError';
import { createPublicApi } from '../../../shared/infrastructure/api/createPublicApi';
import { getSessionStore } from '../../../shared/infrastructure/session/SessionStore';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import {
  CODE_LENGTH,
  createCodeSchema,
  extractCodeDigits,
} from '../domain/codes';
import { useAuthText } from '../locales';
import { useCodeRequest, type CodeRequest } from './useCodeRequest';

export function useCodeForm(
  request: CodeRequest,
  onCodeRequested: (request: CodeRequest) => void,
) {
  const t = useAuthText();
  const services = useDeviceServices();
  const requestCode = useCodeRequest();
  const showError = useErrorToast();
  const { serverUrl, phone } = request;
  const { form, control, createSubmitHandler } = useSchemaForm(
    z.object({ code: createCodeSchema(t('code.invalid')) }),
    { code: '' },
    { invalid_code: 'code' },
  );

  const submit = createSubmitHandler(async ({ code }) => {
    const tokens = await unwrapResult(
      createPublicApi(services, serverUrl).POST('/auth/verify', {
        body: { phone, code },
      }),
    );
    await getSessionStore(services).signIn(serverUrl, tokens);
  });

  const { field, fieldState } = useController({ control, name: 'code' });
  const { isSubmitting } = form.formState;

  /** The last digit submits the code. */
  function changeCode(text: string) {
    const code = extractCodeDigits(text);
    const isChanged = code !== field.value;
    field.onChange(code);
    if (isChanged && code.length === CODE_LENGTH && !isSubmitting) {
      void submit();
    }
  }

  return {
    codeFieldProps: {
      value: field.value,
      error: fieldState.error?.message,
      onChangeText: changeCode,
    },
    submit,
    isSubmitting,
    resendSeconds: useRemainingSeconds(request.resendAt),
    resendCode: () =>
      requestCode(serverUrl, phone).then(onCodeRequested, showError),
  };
}

function useRemainingSeconds(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [endTime]);
  return Math.max(0, Math.round((endTime - now) / 1000));
}
