// These two install globals and native handlers, so they come first.
import 'react-native-get-random-values';
import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { runBackgroundTask } from './src/app/bootstrap/runBackgroundTask';
import { registerHeadlessTask } from './src/shared/infrastructure/device/backgroundScheduler';
import { createDeviceServices } from './src/shared/infrastructure/device/createDeviceServices';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
void registerHeadlessTask(() => runBackgroundTask(services));
