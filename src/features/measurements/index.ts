import type { Feature } from '../../shared/navigation/types';
import { MeasurementScreen } from './screens/MeasurementScreen';

export { MeasurementsSection } from './components/MeasurementsSection';
export { ProjectMeasurementCard } from './components/ProjectMeasurementCard';

export const measurementsFeature: Feature = {
  screens: { Measurement: MeasurementScreen },
};
