export type MeasurementsRoutes = {
  /** Without `measurementId`, starts a measurement of `customerId`. */
  Measurement:
    | { measurementId: string }
    | { customerId: string; appointmentId?: string };
};
