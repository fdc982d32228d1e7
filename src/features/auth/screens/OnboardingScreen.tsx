import { useSession } from '../../../shared/infrastructure/session/useSession';
import { useCommonText } from '../../../shared/locales';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { AuthHeading } from '../components/AuthHeading';
import { useOnboardingForm } from '../hooks/useOnboardingForm';
import { useAuthText } from '../locales';

const MODES = ['join', 'create'] as const;
const OPTIONAL_ROLES = [
  'sales',
  'designer',
  'reviewer',
  'pm',
  'inspector',
] as const;

export function OnboardingScreen() {
  const t = useAuthText();
  const tCommon = useCommonText();
  const session = useSession();
  const { control, submit, mode, setMode } = useOnboardingForm();
  const submitLabel = t(
    mode === 'join' ? 'onboarding.submitJoin' : 'onboarding.submitCreate',
  );

  return (
    <Screen
      footer={
        <FooterBar>
          <Button label={submitLabel} onPress={submit} />
        </FooterBar>
      }
    >
      <AuthHeading
        title={t('onboarding.title')}
        message={t('onboarding.message')}
        action={{ label: t('onboarding.signOut'), onPress: session.signOut }}
      />
      <SegmentedControl
        options={MODES.map(value => ({
          value,
          label: t(`onboarding.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.displayName')}
        autoComplete="name"
      />
      {mode === 'join' ? (
        <FormTextField
          control={control}
          name="code"
          label={t('onboarding.inviteCode')}
          hint={t('onboarding.inviteHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submit}
          isEmphasized
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('onboarding.companyName')}
          />
          <FormChoiceChips
            control={control}
            name="roles"
            isMultiple
            label={t('onboarding.roles')}
            hint={t('onboarding.rolesHint')}
            options={OPTIONAL_ROLES.map(value => ({
              value,
              label: tCommon(`roles.${value}`),
            }))}
          />
        </>
      )}
    </Screen>
  );
}
