import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPhone } from '../../../shared/domain/phones';
import { useCommonText } from '../../../shared/locales';
import { Avatar } from '../../../shared/ui/Avatar';
import { Card } from '../../../shared/ui/Card';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import type { User } from '../domain/staff';

interface Props {
  user: User;
  /** An IconButton. */
  action: ReactNode;
  hasRoleBadges: boolean;
}

export function ProfileCard({ user, action, hasRoleBadges }: Props) {
  const tCommon = useCommonText();
  const tone = user.active ? undefined : 'neutral';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={user.displayName} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {user.displayName}
          </Text>
          <Text variant="metadata" color="muted-foreground" isTabular>
            {formatPhone(user.phone)}
          </Text>
        </View>
        {action}
      </View>
      {hasRoleBadges && (
        <View className="flex-row flex-wrap gap-2">
          {user.roles.map(role => (
            <StatusBadge
              key={role}
              label={tCommon(`roles.${role}`)}
              tone={tone ?? 'info'}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
