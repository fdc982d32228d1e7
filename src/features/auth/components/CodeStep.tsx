import { useEffect } from 'react';
import { BackHandler, View } from 'react-native';
import { formatPhone } from '../../../shared/domain/phones';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { useCodeForm } from '../hooks/useCodeForm';
import type { CodeRequest } from '../hooks/useCodeRequest';
import { useAuthText } from '../locales';
import { AuthHeading } from './AuthHeading';
import { CodeField } from './CodeField';

interface Props {
  request: CodeRequest;
  onCodeRequested: (request: CodeRequest) => void;
  onBack: () => void;
}

export function CodeStep({ request, onCodeRequested, onBack }: Props) {
  const t = useAuthText();
  const { codeFieldProps, submit, isSubmitting, resendSeconds, resendCode } =
    useCodeForm(request, onCodeRequested);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen
      footer={
        <FooterBar>
          <Button
            label={t('code.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </FooterBar>
      }
    >
      <AuthHeading
        title={t('code.title')}
        message={t(`code.${request.delivery}`, {
          phone: formatPhone(request.phone).replace(/ /g, '\u00A0'),
        })}
      />
      <CodeField label={t('code.label')} {...codeFieldProps} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Button variant="text" label={t('code.changePhone')} onPress={onBack} />
        {request.delivery === 'gateway' &&
          (resendSeconds > 0 ? (
            <Text variant="metadata" color="muted-foreground" isTabular>
              {t('code.resendIn', { seconds: resendSeconds })}
            </Text>
          ) : (
            <Button
              variant="text"
              label={t('code.resend')}
              onPress={resendCode}
            />
          ))}
      </View>
    </Screen>
  );
}
