import { Platform } from 'react-native';
import appConfig from '../../../../app.json';
import type { DeviceServices } from '../../ports/DeviceServices';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createBackgroundScheduler } from './backgroundScheduler';
import { createDocumentPicker } from './documentPicker';
import { createFileSharer } from './fileSharer';
import { createFileStore } from './fileStore';
import { getPresetServerUrl } from './getPresetServerUrl';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createKeyValueStore } from './keyValueStore';
import { createLocaleProvider } from './localeProvider';
import { createLocalNotifier } from './localNotifier';
import { createNetworkMonitor } from './networkMonitor';
import { PdfViewer } from './PdfViewer';
import { createPhotoPicker } from './photoPicker';
import { sendHttpRequest } from './sendHttpRequest';
import { createSystemLinks } from './systemLinks';
import { createTokenStore } from './tokenStore';

/** Call it once, at module level: it registers Notifee's event handlers. */
export function createDeviceServices(): DeviceServices {
  return {
    presetServerUrl: getPresetServerUrl(appConfig.serverUrl),
    fetch: sendHttpRequest,
    tokenStore: createTokenStore(),
    keyValueStore: createKeyValueStore(),
    fileStore: createFileStore(),
    photoPicker: createPhotoPicker(),
    documentPicker: createDocumentPicker(),
    fileSharer: createFileSharer(),
    localNotifier: createLocalNotifier(),
    backgroundScheduler: createBackgroundScheduler(),
    networkMonitor: createNetworkMonitor(),
    systemLinks: createSystemLinks(),
    localeProvider: createLocaleProvider(),
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    PdfViewer,
  };
}
