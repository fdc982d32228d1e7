import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import type { Invite } from '../domain/staff';
import { useInviteActions } from '../hooks/useInviteActions';
import { useRoleText } from '../hooks/useRoleText';
import { useSettingsText } from '../locales';

interface Props {
  invite: Invite;
  onClose: () => void;
}

export function InviteCodeSheet({ invite, onClose }: Props) {
  const t = useSettingsText();
  const formatRoles = useRoleText();
  const { expiryText, shareInvite, revokeInvite } = useInviteActions(
    invite,
    onClose,
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('invites.code')}
      subtitle={formatRoles(invite.roles)}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('invites.revoke')}
            onPress={revokeInvite}
          />
          <Button
            icon={Share2}
            label={t('invites.share')}
            onPress={shareInvite}
          />
        </>
      }
    >
      <View className="items-center rounded-card bg-info-surface py-7">
        <Text
          variant="title"
          color="info"
          selectable
          className="tracking-[8px]"
        >
          {invite.code}
        </Text>
      </View>
      <Text color="muted-foreground">
        {t('invites.instructions', { date: expiryText })}
      </Text>
    </Sheet>
  );
}
