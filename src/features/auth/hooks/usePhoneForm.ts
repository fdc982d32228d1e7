import { useState } from 'react';
import { z } from 'zod';
import { phoneSchema } from '../../../shared/forms/fieldSchemas';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { unwrapResult } from '../../../shared/infrastructure/api/ApiError';
import { createPublicApi } from '../../../shared/infrastructure/api/createPublicApi';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import { normalizeServerUrl } from '../domain/serverUrl';
import { useAuthText } from '../locales';
import { useCodeRequest, type CodeRequest } from './useCodeRequest';

export interface PhoneFormOptions {
  initialServerUrl: string | null;
  initialPhone: string;
  onCodeRequested: (request: CodeRequest) => void;
}

export function usePhoneForm({
  initialServerUrl,
  initialPhone,
  onCodeRequested,
}: PhoneFormOptions) {
  const t = useAuthText();
  const services = useDeviceServices();
  const requestCode = useCodeRequest();
  const [isServerEditable, setIsServerEditable] = useState(!initialServerUrl);
  // A release build uses plain HTTP only for an address that it was built with.
  const isAllowedUrl = (url: string) =>
    url.startsWith('https:') || url === services.presetServerUrl || __DEV__;
  const serverUrlSchema = z
    .string()
    .transform(normalizeServerUrl)
    .pipe(
      z.string(t('server.invalid')).refine(isAllowedUrl, t('server.insecure')),
    );
  const { form, control, createSubmitHandler } = useSchemaForm(
    z.object({ serverUrl: serverUrlSchema, phone: phoneSchema }),
    { serverUrl: initialServerUrl ?? '', phone: initialPhone },
  );

  function isMortiseServer(serverUrl: string): Promise<boolean> {
    return unwrapResult(
      createPublicApi(services, serverUrl).GET('/health'),
    ).then(
      health => health?.service === 'mortise',
      () => false,
    );
  }

  const submit = createSubmitHandler(async ({ serverUrl, phone }) => {
    // The phone number goes to a typed address only after it has identified itself.
    if (serverUrl !== initialServerUrl && !(await isMortiseServer(serverUrl))) {
      form.setError('serverUrl', { message: t('server.unreachable') });
      return;
    }
    onCodeRequested(await requestCode(serverUrl, phone));
  });

  return {
    control,
    submit,
    isServerEditable:
      isServerEditable || Boolean(form.formState.errors.serverUrl),
    editServer: () => setIsServerEditable(true),
  };
}
