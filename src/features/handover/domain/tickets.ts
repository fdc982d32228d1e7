import { z } from 'zod';
import {
  nameSchema,
  noteSchema,
  selectionSchema,
} from '../../../shared/forms/fieldSchemas';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { Photo } from '../../../shared/media/photo';

export type Ticket = Schemas['WarrantyTicket'];

/** `pmId` is the default assignee of a new ticket. */
export type TicketProject = Ticket['project'] & { pmId?: string | null };

export const MAX_TICKET_PHOTOS = 12;
export const TICKET_CATEGORIES = ['general', 'waterproofing'] as const;

export const ticketSchema = z.object({
  title: nameSchema,
  category: z.enum(TICKET_CATEGORIES),
  description: noteSchema,
  photos: z.array(z.custom<Photo>()),
  assigneeId: selectionSchema,
  dueDate: z.string(),
});
