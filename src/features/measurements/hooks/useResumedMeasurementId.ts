import { useState } from 'react';
import { getNewDraftKey } from '../domain/measurement';
import { useCustomerMeasurements } from './useCustomerMeasurements';
import { useHasDraft } from './useHasDraft';

/** Returns the id of the visit's unsubmitted measurement, so that starting again continues it. */
export function useResumedMeasurementId(
  customerId: string,
  appointmentId: string | undefined,
): string | undefined {
  const { measurements } = useCustomerMeasurements(customerId);
  const hasNewDraft = useHasDraft(getNewDraftKey(customerId));
  const [resumedId, setResumedId] = useState<string>();
  const unsubmittedMeasurement = measurements.find(
    measurement =>
      !measurement.isSubmitted && measurement.appointmentId === appointmentId,
  );
  // The id is kept once found, because submission removes the measurement from the candidates.
  if (unsubmittedMeasurement && !resumedId && !hasNewDraft) {
    setResumedId(unsubmittedMeasurement.id);
  }
  return resumedId;
}
