import type { DeviceServices } from '../../../src/shared/ports/DeviceServices';
import { serverUrl } from '../devServer';
import { DateTimePicker } from './DateTimePicker';
import { fileSharer } from './fileSharer';
import { createFileStore } from './fileStore';
import { networkMonitor, sendRequest } from './network';
import { PdfViewer } from './PdfViewer';
import { documentPicker, photoPicker } from './pickers';
import { keyValueStore, tokenStore } from './storage';
import {
  backgroundScheduler,
  localeProvider,
  localNotifier,
  systemLinks,
} from './system';

export async function createBrowserServices(): Promise<DeviceServices> {
  return {
    presetServerUrl: serverUrl,
    fetch: sendRequest,
    tokenStore,
    keyValueStore,
    fileStore: await createFileStore(),
    photoPicker,
    documentPicker,
    fileSharer,
    localNotifier,
    backgroundScheduler,
    networkMonitor,
    systemLinks,
    localeProvider,
    DateTimePicker,
    PdfViewer,
  };
}
