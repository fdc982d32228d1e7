import '../../global.css';
import {
  DeviceServicesContext,
  type DeviceServices,
} from '../shared/ports/DeviceServices';
import { UiProvider } from '../shared/ui/UiProvider';
import { AppFrame } from './AppFrame';
import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './providers/PreferencesProvider';
import { SessionGate } from './SessionGate';

export function App({ services }: { services: DeviceServices }) {
  return (
    <DeviceServicesContext value={services}>
      <UiProvider>
        <AppFrame>
          <PreferencesProvider>
            <ErrorBoundary>
              <SessionGate />
            </ErrorBoundary>
          </PreferencesProvider>
        </AppFrame>
      </UiProvider>
    </DeviceServicesContext>
  );
}
