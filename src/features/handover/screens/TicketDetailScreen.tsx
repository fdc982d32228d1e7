import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getWarrantyTicketQuery } from '../../../shared/queries/handover';
import { ProjectLinkRow } from '../../../shared/repairs/ProjectLinkRow';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { Notice } from '../../../shared/ui/Notice';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { TicketBadges } from '../components/TicketBadges';
import { TicketFooter } from '../components/TicketFooter';
import type { Ticket } from '../domain/tickets';
import { useHandoverText } from '../locales';

export function TicketDetailScreen({
  route,
}: ScreenProps<'WarrantyTicketDetail'>) {
  const t = useHandoverText();
  const query = useQuery(getWarrantyTicketQuery(route.params.ticketId));
  return (
    <QueryScreen query={query} title={t('ticket.title')}>
      {ticket => <TicketDetail key={ticket.id} ticket={ticket} />}
    </QueryScreen>
  );
}

function TicketDetail({ ticket }: { ticket: Ticket }) {
  const t = useHandoverText();
  const navigation = useNavigation();
  const { formatDate, formatDateTime } = useCompanyDates();
  const { project, allowedActions: actions } = ticket;
  const isOpen = ticket.state === 'open';
  const formParams = { projectId: project.id, ticketId: ticket.id };

  return (
    <Screen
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
      <PhotoGallery photos={ticket.photos} />
      {isOpen && ticket.reopeningReason ? (
        <Notice
          tone="warning"
          title={t('ticket.reopened')}
          message={ticket.reopeningReason}
        />
      ) : null}
      <RowGroup>
        <KeyValueRow
          label={t('ticket.assignee')}
          value={ticket.assignee.displayName}
        />
        <KeyValueRow
          label={t('ticket.reported')}
          value={joinDetails(
            formatDate(ticket.reportedOn),
            ticket.author.displayName,
          )}
        />
        <KeyValueRow
          label={t('ticket.category')}
          value={t(`categories.${ticket.category}`)}
        />
        <KeyValueRow
          label={t('ticket.warrantyEnd')}
          value={formatDate(ticket.warrantyEndsOn)}
        />
      </RowGroup>
      <ProjectLinkRow project={project} />
      {ticket.resolvedAt && (
        <>
          <SectionLabel
            title={t(isOpen ? 'ticket.previousRepair' : 'ticket.repair')}
          />
          <Card className="gap-2">
            <Text selectable>{ticket.resolutionNote}</Text>
            <PhotoGallery photos={ticket.resolutionPhotos} />
            <Text variant="metadata" color="muted-foreground">
              {formatDateTime(ticket.resolvedAt)}
            </Text>
          </Card>
        </>
      )}
    </Screen>
  );
}
