import { useErrorToast } from '../../../shared/errors/useErrorToast';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { getProjectMeasurementsQuery } from '../../../shared/queries/measurements';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import { useMeasurementText } from '../locales';
import { useCustomerMeasurements } from './useCustomerMeasurements';

export function useProjectMeasurement(project: Schemas['Project']) {
  const t = useMeasurementText();
  const write = useApiWrite();
  const confirm = useConfirmation();
  const showError = useErrorToast();
  const { query, measurements, openMeasurement } = useCustomerMeasurements(
    project.customer.id,
    getProjectMeasurementsQuery(project.id),
  );
  const linkedMeasurement = measurements.find(
    ({ serverRecord }) => serverRecord?.projectId === project.id,
  );

  async function linkMeasurement(measurementId: string) {
    const isConfirmed =
      !linkedMeasurement ||
      (await confirm({
        title: t('project.replaceTitle'),
        message: t('project.replaceMessage'),
        confirmLabel: t('project.replace'),
      }));
    if (isConfirmed) {
      await write(['measurement'], api =>
        api.POST('/measurements/{measurement_id}/link', {
          params: { path: { measurement_id: measurementId } },
          body: { projectId: project.id },
        }),
      ).catch(showError);
    }
  }

  return {
    query,
    linkedMeasurement,
    canLink:
      project.allowedActions.includes('link_measurement') &&
      project.stage !== 'cancelled',
    openMeasurement,
    linkMeasurement,
  };
}
