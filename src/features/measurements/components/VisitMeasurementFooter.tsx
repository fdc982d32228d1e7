import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { getNewDraftKey } from '../domain/measurement';
import { useCustomerMeasurements } from '../hooks/useCustomerMeasurements';
import { useHasDraft } from '../hooks/useHasDraft';
import { useMeasurementText } from '../locales';

/** Starts, continues or opens the measurement of `visit`, including one that has not synced. */
export function VisitMeasurementFooter({
  visit,
}: {
  visit: Schemas['Appointment'];
}) {
  const t = useMeasurementText();
  const navigation = useNavigation();
  const { id: appointmentId, customerId } = visit;
  const { measurements, openMeasurement } = useCustomerMeasurements(customerId);
  const hasNewDraft = useHasDraft(getNewDraftKey(customerId));
  const measurement = measurements.find(
    candidate => candidate.appointmentId === appointmentId,
  );

  if (measurement?.isSubmitted) {
    return (
      <FooterBar>
        <Button
          icon={Ruler}
          variant="secondary"
          label={t('visit.open')}
          onPress={() => openMeasurement(measurement)}
        />
      </FooterBar>
    );
  }
  if (visit.state !== 'booked' || !visit.allowedActions.includes('measure')) {
    return null;
  }
  return (
    <FooterBar>
      <Button
        icon={Ruler}
        label={t(
          measurement || hasNewDraft ? 'section.continue' : 'visit.start',
        )}
        onPress={() =>
          measurement
            ? openMeasurement(measurement)
            : navigation.navigate('Measurement', { customerId, appointmentId })
        }
      />
    </FooterBar>
  );
}
