import { useEffect } from 'react';
import { BackHandler, View } from 'react-native';
import { formatPhone } from '../../../shared/domain/phones';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { useCodeForm } from '../hooks/useCodeForm';
import type { CodeRequest } from '../hooks/useCodeRequest';
import { useAuthText } from '../locales';
import { AuthHeading } from './AuthHeading';

interface Props {
  request: CodeRequest;
  onCodeRequested: (request: CodeRequest) => void;
  onBack: () => void;
}

export function CodeStep({ request, onCodeRequested, onBack }: Props) {
  const t = useAuthText();
  const { control, submit, resendSeconds, resendCode } = useCodeForm(
    request,
    onCodeRequested,
  );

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
          <Button label={t('code.submit')} onPress={submit} />
        </FooterBar>
      }
    >
      <AuthHeading
        title={t('code.title')}
        message={t(`code.${request.delivery}`, {
          phone: formatPhone(request.phone),
        })}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('code.label')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        isEmphasized
        onSubmitEditing={submit}
      />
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
