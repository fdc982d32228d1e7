export type CustomersRoutes = {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId: string } | undefined;
  CustomerReassignment: undefined;
  FollowUpForm: { customerId: string; followUpId?: string };
  VisitDetail: { appointmentId: string };
  VisitForm: { customerId: string; appointmentId?: string };
};
