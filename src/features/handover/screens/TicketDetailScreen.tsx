import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getWarrantyTicketQuery } from '../../../shared/queries/handover';
import { SiteSection } from '../../../shared/repairs/SiteSection';
import { Avatar } from '../../../shared/ui/Avatar';
import { IconButton } from '../../../shared/ui/IconButton';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { TicketBadges } from '../components/TicketBadges';
import { TicketFooter } from '../components/TicketFooter';
import { TicketHistory } from '../components/TicketHistory';
import { WarrantyRow } from '../components/WarrantyRow';
import type { Ticket } from '../domain/tickets';
import { useHandoverText } from '../locales';

export function TicketDetailScreen({
  route,
}: ScreenProps<'WarrantyTicketDetail'>) {
  const t = useHandoverText();
  const query = useQuery(getWarrantyTicketQuery(route.params.ticketId));
  return (
    <QueryScreen query={query} title={t('ticket.title')}>
      {ticket => (
        <TicketDetail
          key={ticket.id}
          ticket={ticket}
          onRefresh={() => query.refetch()}
        />
      )}
    </QueryScreen>
  );
}

interface Props {
  ticket: Ticket;
  onRefresh: () => unknown;
}

function TicketDetail({ ticket, onRefresh }: Props) {
  const t = useHandoverText();
  const navigation = useNavigation();

  const { project, allowedActions: actions } = ticket;
  const isOpen = ticket.state === 'open';
  const formParams = { projectId: project.id, ticketId: ticket.id };

  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <StackHeader
          title={t('ticket.title')}
          subtitle={project.name}
          actions={
            isOpen &&
            actions.includes('edit') && (
              <IconButton
                icon={Pencil}
                label={t('ticket.edit')}
                onPress={() =>
                  navigation.navigate('WarrantyTicketForm', formParams)
                }
              />
            )
          }
        />
      }
      footer={
        actions.includes(isOpen ? 'resolve' : 'reopen') && (
          <TicketFooter ticket={ticket} />
        )
      }
    >
      <View className="gap-1.5">
        <Text role="heading" variant="figure">
          {ticket.title}
        </Text>
        {ticket.description ? (
          <Text selectable>{ticket.description}</Text>
        ) : null}
        <TicketBadges ticket={ticket} />
      </View>
      <PhotoGallery photos={ticket.photos} size="medium" />
      {isOpen && ticket.reopeningReason ? (
        <Notice
          tone="warning"
          title={t('ticket.reopened')}
          message={ticket.reopeningReason}
        />
      ) : null}
      <RowGroup>
        <ListRow
          leading={<Avatar name={ticket.assignee.displayName} />}
          title={ticket.assignee.displayName}
          subtitle={t('ticket.assigneeRole')}
        />
        <WarrantyRow
          category={ticket.category}
          endDate={ticket.warrantyEndsOn}
        />
      </RowGroup>
      <SiteSection project={project} />
      <SectionLabel title={t('ticket.history')} />
      <TicketHistory ticket={ticket} />
    </Screen>
  );
}
