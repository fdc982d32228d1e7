import { useCallback, useState } from 'react';
import { CodeStep } from '../components/CodeStep';
import { PhoneStep } from '../components/PhoneStep';
import type { CodeRequest } from '../hooks/useCodeRequest';

interface Props {
  initialServerUrl: string | null;
  hasSessionExpired: boolean;
}

export function SignInScreen({ initialServerUrl, hasSessionExpired }: Props) {
  const [request, setRequest] = useState<CodeRequest>();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const showPhoneStep = useCallback(() => setIsEnteringCode(false), []);

  function showCodeStep(nextRequest: CodeRequest) {
    setRequest(nextRequest);
    setIsEnteringCode(true);
  }

  return request && isEnteringCode ? (
    <CodeStep
      request={request}
      onCodeRequested={showCodeStep}
      onBack={showPhoneStep}
    />
  ) : (
    <PhoneStep
      initialServerUrl={request?.serverUrl ?? initialServerUrl}
      initialPhone={request?.phone ?? ''}
      hasSessionExpired={hasSessionExpired}
      onCodeRequested={showCodeStep}
    />
  );
}
