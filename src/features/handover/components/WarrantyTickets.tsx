import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { QueryContent } from '../../../shared/components/QueryContent';
import type { Project } from '../../../shared/domain/projects';
import { joinDetails } from '../../../shared/domain/text';
import { ShowMoreButton } from '../../../shared/repairs/ShowMoreButton';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import type { Ticket } from '../domain/tickets';
import { useHandoverText } from '../locales';
import { TicketBadges } from './TicketBadges';

interface Props {
  project: Project;
  query: UseInfiniteQueryResult<Ticket[]>;
}

export function WarrantyTickets({ project, query }: Props) {
  const t = useHandoverText();
  const navigation = useNavigation();
  const canCreate = project.allowedActions.includes('create_warranty_ticket');
  const addAction = {
    icon: Plus,
    label: t('ticket.add'),
    onPress: () =>
      navigation.navigate('WarrantyTicketForm', { projectId: project.id }),
  };
  return (
    <>
      <SectionLabel
        title={t('ticket.listTitle')}
        action={canCreate ? addAction : undefined}
      />
      <QueryContent query={query}>
        {tickets =>
          tickets.length === 0 ? (
            <Card>
              <Text color="muted-foreground">{t('ticket.empty')}</Text>
            </Card>
          ) : (
            <RowGroup>
              {tickets.map(ticket => (
                <TicketRow key={ticket.id} ticket={ticket} />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      <ShowMoreButton query={query} />
    </>
  );
}

function TicketRow({ ticket }: { ticket: Ticket }) {
  const t = useHandoverText();
  const navigation = useNavigation();
  return (
    <ListRow
      title={ticket.title}
      subtitle={joinDetails(
        t(`categories.${ticket.category}`),
        ticket.assignee.displayName,
      )}
      onPress={() =>
        navigation.navigate('WarrantyTicketDetail', { ticketId: ticket.id })
      }
    >
      <TicketBadges ticket={ticket} />
    </ListRow>
  );
}
