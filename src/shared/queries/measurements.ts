import { createQuery } from '../infrastructure/query/queryKeys';

/** The items are whole measurements, so a cached list also lets them open offline. */
export function getCustomerMeasurementsQuery(customerId: string) {
  return createQuery('/measurements', { query: { customerId, limit: 100 } });
}

export function getProjectMeasurementsQuery(projectId: string) {
  return createQuery('/measurements', { query: { projectId } });
}

export function getMeasurementQuery(measurementId: string) {
  return createQuery('/measurements/{measurement_id}', {
    path: { measurement_id: measurementId },
  });
}
