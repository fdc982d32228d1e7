import { useInfiniteQuery } from '@tanstack/react-query';
import Ticket from 'lucide-react-native/icons/ticket';
import { QueryList } from '../../../shared/components/QueryList';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';
import { INVITES_QUERY, type Invite } from '../domain/staff';
import { useRoleText } from '../hooks/useRoleText';
import { useSettingsText } from '../locales';

export function InviteList({ onOpen }: { onOpen: (invite: Invite) => void }) {
  const t = useSettingsText();
  const formatRoles = useRoleText();
  const { formatDate } = useCompanyDates();
  const query = useInfiniteQuery(INVITES_QUERY);
  return (
    <QueryList
      query={query}
      layout="grouped"
      empty={
        <EmptyState
          illustration="document"
          title={t('invites.empty')}
          message={t('invites.emptyMessage')}
        />
      }
      renderItem={invite => (
        <ListRow
          title={invite.code}
          subtitle={formatRoles(invite.roles)}
          leading={<IconTile icon={Ticket} tone="info" />}
          onPress={() => onOpen(invite)}
        >
          <Text variant="metadata" color="muted-foreground">
            {t('invites.expires', { date: formatDate(invite.expiresAt) })}
          </Text>
        </ListRow>
      )}
    />
  );
}
