import Check from 'lucide-react-native/icons/check';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { MAX_NOTE_LENGTH } from '../../../shared/forms/fieldSchemas';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { PhotoNoteSheet } from '../../../shared/repairs/PhotoNoteSheet';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { MAX_TICKET_PHOTOS, type Ticket } from '../domain/tickets';
import { useHandoverText } from '../locales';

/** Resolves an open ticket, or reopens a resolved one. */
export function TicketFooter({ ticket }: { ticket: Ticket }) {
  const t = useHandoverText();
  const write = useApiWrite();
  const resolutionSheet = useDisclosure();
  const reopeningSheet = useDisclosure();
  const params = { path: { ticket_id: ticket.id } };

  function resolveTicket(values: { note: string; photoKeys: string[] }) {
    const body = { note: values.note, photos: values.photoKeys };
    return write(['warranty_ticket'], api =>
      api.POST('/warranty-tickets/{ticket_id}/resolve', { params, body }),
    );
  }

  function reopenTicket(reason: string) {
    const body = { reason };
    return write(['warranty_ticket'], api =>
      api.POST('/warranty-tickets/{ticket_id}/reopen', { params, body }),
    );
  }

  return (
    <>
      <FooterBar>
        {ticket.state === 'open' ? (
          <Button
            icon={Check}
            label={t('ticket.resolve')}
            onPress={resolutionSheet.open}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('ticket.reopen')}
            onPress={reopeningSheet.open}
          />
        )}
      </FooterBar>
      <PhotoNoteSheet
        {...resolutionSheet.props}
        draftKey={`ticketResolution/${ticket.id}`}
        title={t('ticket.resolve')}
        noteLabel={t('ticket.resolutionNote')}
        maxNoteLength={MAX_NOTE_LENGTH}
        photoLabel={t('ticket.photos')}
        maxPhotoCount={MAX_TICKET_PHOTOS}
        submitLabel={t('ticket.markResolved')}
        onSubmit={resolveTicket}
      />
      <PromptSheet
        {...reopeningSheet.props}
        title={t('ticket.reopenTitle')}
        label={t('ticket.reopeningReason')}
        submitLabel={t('ticket.reopenTitle')}
        onSubmit={reopenTicket}
        getErrorMessage={getErrorMessage}
      />
    </>
  );
}
