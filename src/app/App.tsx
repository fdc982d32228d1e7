import '../../global.css';
import {
  DeviceServicesContext,
  type DeviceServices,
} from '../shared/ports/DeviceServices';
import { Text } from '../shared/ui/Text';

export function App({ services }: { services: DeviceServices }) {
  return (
    <DeviceServicesContext value={services}>
      <Text variant="title">Mortise</Text>
    </DeviceServicesContext>
  );
}
