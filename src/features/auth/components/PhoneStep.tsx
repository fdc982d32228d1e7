import { View } from 'react-native';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { usePhoneForm, type PhoneFormOptions } from '../hooks/usePhoneForm';
import { useAuthText } from '../locales';
import { WelcomeHeading } from './WelcomeHeading';

export function PhoneStep({
  hasSessionExpired,
  ...options
}: PhoneFormOptions & { hasSessionExpired: boolean }) {
  const t = useAuthText();
  const { control, submit, isServerEditable, editServer } =
    usePhoneForm(options);
  return (
    <Screen
      footer={
        <FooterBar>
          <Button label={t('sendCode')} onPress={submit} />
        </FooterBar>
      }
    >
      <WelcomeHeading />
      {hasSessionExpired && (
        <Notice tone="warning" message={t('sessionExpired')} />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('phone')}
        placeholder={t('phonePlaceholder')}
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={isServerEditable ? undefined : submit}
        isEmphasized
      />
      {isServerEditable ? (
        <FormTextField
          control={control}
          name="serverUrl"
          label={t('server.label')}
          hint={t('server.hint')}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      ) : (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="metadata" color="muted-foreground" className="shrink">
            {t('server.current', {
              host: options.initialServerUrl?.split('://')[1],
            })}
          </Text>
          <Button
            variant="text"
            label={t('server.change')}
            onPress={editServer}
          />
        </View>
      )}
    </Screen>
  );
}
