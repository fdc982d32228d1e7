import Pencil from 'lucide-react-native/icons/pencil';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { MAX_NAME_LENGTH } from '../../../shared/forms/fieldSchemas';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { useCommonText } from '../../../shared/locales';
import { IconButton } from '../../../shared/ui/IconButton';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { useUserUpdate } from '../hooks/useUserUpdate';
import { useSettingsText } from '../locales';
import { ProfileCard } from './ProfileCard';

export function OwnProfileCard() {
  const t = useSettingsText();
  const tCommon = useCommonText();
  const { user } = useMembership();
  const nameSheet = useDisclosure();
  const updateUser = useUserUpdate(user, !nameSheet.props.isOpen);
  return (
    <>
      <ProfileCard
        user={user}
        hasRoleBadges
        action={
          <IconButton
            icon={Pencil}
            variant="outlined"
            label={t('me.editName')}
            onPress={nameSheet.open}
          />
        }
      />
      <PromptSheet
        {...nameSheet.props}
        title={t('me.editName')}
        message={t('me.nameHint')}
        label={t('me.name')}
        initialText={user.displayName}
        isMultiline={false}
        maxLength={MAX_NAME_LENGTH}
        submitLabel={tCommon('save')}
        onSubmit={displayName => updateUser({ displayName })}
        getErrorMessage={getErrorMessage}
      />
    </>
  );
}
