import type { Feature } from '../../shared/navigation/types';
import { MeasurementScreen } from './screens/MeasurementScreen';

export { MeasurementsSection } from './components/MeasurementsSection';
export { ProjectMeasurementCard } from './components/ProjectMeasurementCard';
export { VisitMeasurementFooter } from './components/VisitMeasurementFooter';

export const measurementsFeature: Feature = {
  screens: { Measurement: MeasurementScreen },
};
