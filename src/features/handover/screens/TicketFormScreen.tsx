import { useQuery } from '@tanstack/react-query';
import { QueryFallback } from '../../../shared/components/QueryFallback';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useCommonText } from '../../../shared/locales';
import { FormPhotoField } from '../../../shared/media/FormPhotoField';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getWarrantyTicketQuery } from '../../../shared/queries/handover';
import { getProjectQuery } from '../../../shared/queries/projects';
import { getActiveUsersQuery } from '../../../shared/queries/staff';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormSelectField } from '../../../shared/ui/form/FormSelectField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import {
  MAX_TICKET_PHOTOS,
  TICKET_CATEGORIES,
  type Ticket,
  type TicketProject,
} from '../domain/tickets';
import { useTicketForm } from '../hooks/useTicketForm';
import { useHandoverText } from '../locales';

export function TicketFormScreen({
  route: { params },
}: ScreenProps<'WarrantyTicketForm'>) {
  return params.ticketId ? (
    <ExistingTicketForm ticketId={params.ticketId} />
  ) : (
    <NewTicketForm projectId={params.projectId} />
  );
}

function NewTicketForm({ projectId }: { projectId: string }) {
  const t = useHandoverText();
  const query = useQuery(getProjectQuery(projectId));
  return (
    <QueryScreen query={query} title={t('ticket.add')}>
      {project => <TicketForm project={project} />}
    </QueryScreen>
  );
}

function ExistingTicketForm({ ticketId }: { ticketId: string }) {
  const t = useHandoverText();
  const query = useQuery(getWarrantyTicketQuery(ticketId));
  return (
    <QueryScreen query={query} title={t('ticket.edit')}>
      {ticket => <TicketForm project={ticket.project} ticket={ticket} />}
    </QueryScreen>
  );
}

interface Props {
  project: TicketProject;
  ticket?: Ticket;
}

function TicketForm({ project, ticket }: Props) {
  const t = useHandoverText();
  const tCommon = useCommonText();
  const { today } = useCompanyDates();
  const usersQuery = useQuery(getActiveUsersQuery());
  const { control, submit } = useTicketForm(project, ticket);

  return (
    <Screen
      header={
        <StackHeader
          title={t(ticket ? 'ticket.edit' : 'ticket.add')}
          subtitle={project.name}
        />
      }
      footer={
        <FooterBar>
          <Button label={t('ticket.save')} onPress={submit} />
        </FooterBar>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('ticket.problem')}
        placeholder={t('ticket.problemPlaceholder')}
      />
      <FormChoiceChips
        control={control}
        name="category"
        label={t('ticket.category')}
        options={TICKET_CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('ticket.description')}
        multiline
      />
      <FormPhotoField
        control={control}
        name="photos"
        label={t('ticket.photos')}
        maxCount={MAX_TICKET_PHOTOS}
      />
      <SectionLabel title={t('ticket.assignment')} />
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t('ticket.assignee')}
        options={(usersQuery.data?.items ?? []).map(user => ({
          value: user.id,
          label: user.displayName,
          description: joinDetails(
            ...user.roles.map(role => tCommon(`roles.${role}`)),
          ),
        }))}
        empty={<QueryFallback query={usersQuery} />}
      />
      <FormDateField
        control={control}
        name="dueDate"
        label={t('ticket.dueDate')}
        minDate={today}
      />
    </Screen>
  );
}
