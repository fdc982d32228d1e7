export type HandoverRoutes = {
  WarrantyTicketDetail: { ticketId: string };
};
