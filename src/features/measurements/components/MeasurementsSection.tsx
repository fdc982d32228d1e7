import Plus from 'lucide-react-native/icons/plus';
import { useCommonText } from '../../../shared/locales';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useCustomerMeasurements } from '../hooks/useCustomerMeasurements';
import { useMeasurementStart } from '../hooks/useMeasurementStart';
import { useMeasurementText } from '../locales';
import { MeasurementRow } from './MeasurementRow';
import { StartMeasurementRow } from './StartMeasurementRow';

/** A customer's measurements. Someone who cannot measure sees nothing until there is one. */
export function MeasurementsSection({
  customer,
}: {
  customer: { id: string };
}) {
  const t = useMeasurementText();
  const tCommon = useCommonText();
  const { measurements, openMeasurement } = useCustomerMeasurements(
    customer.id,
  );
  const { canMeasure, hasDraft, startMeasurement } = useMeasurementStart(
    customer.id,
  );
  const hasStartRow = canMeasure && (hasDraft || measurements.length === 0);
  const addAction = {
    label: tCommon('add'),
    accessibilityLabel: t('section.add'),
    icon: Plus,
    onPress: startMeasurement,
  };

  if (!canMeasure && measurements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title={t('section.title')}
        action={canMeasure && !hasStartRow ? addAction : undefined}
      />
      <RowGroup>
        {hasStartRow && (
          <StartMeasurementRow hasDraft={hasDraft} onPress={startMeasurement} />
        )}
        {measurements.map(measurement => (
          <MeasurementRow
            key={measurement.id}
            measurement={measurement}
            onPress={() => openMeasurement(measurement)}
          />
        ))}
      </RowGroup>
    </>
  );
}
