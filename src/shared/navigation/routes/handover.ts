export type HandoverRoutes = {
  HandoverForm: { projectId: string };
  WarrantyTicketDetail: { ticketId: string };
  /** Without `ticketId`, the form creates a ticket. */
  WarrantyTicketForm: { projectId: string; ticketId?: string };
};
