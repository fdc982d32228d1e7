import type { DeviceServices } from '../../src/shared/ports/DeviceServices';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeFileStore } from './FakeFileStore';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocalNotifier } from './FakeLocalNotifier';
import { FakeNetwork } from './FakeNetwork';
import { FakePdfViewer } from './FakePdfViewer';
import { FakePhotoPicker } from './FakePhotoPicker';
import type { FakePushGateway } from './FakePushGateway';
import { FakeSystemLinks } from './FakeSystemLinks';
import { FakeTokenStore } from './FakeTokenStore';

export interface FakeServices extends DeviceServices {
  /** The same object as `networkMonitor`. */
  network: FakeNetwork;
  fileSystem: FakeFileSystem;
  tokenStore: FakeTokenStore;
  keyValueStore: FakeKeyValueStore;
  fileStore: FakeFileStore;
  photoPicker: FakePhotoPicker;
  documentPicker: FakeDocumentPicker;
  fileSharer: FakeFileSharer;
  pushGateway?: FakePushGateway;
  localNotifier: FakeLocalNotifier;
  backgroundScheduler: FakeBackgroundScheduler;
  systemLinks: FakeSystemLinks;
}

interface Options {
  serverUrl?: string | null;
  languageCodes?: string[];
  pushGateway?: FakePushGateway;
  /** Simulates an app restart: keeps the stores and the connection state, and purges temporary files. */
  previousServices?: FakeServices;
}

/** Creates an in-memory phone. Reassign `fetch` to intercept every request, uploads included. */
export function createFakeServices({
  previousServices,
  serverUrl = previousServices?.presetServerUrl ?? null,
  languageCodes = ['en'],
  pushGateway,
}: Options = {}): FakeServices {
  const network = new FakeNetwork(previousServices?.network.isOnline);
  const fileSystem = previousServices?.fileSystem ?? new FakeFileSystem();
  fileSystem.purgeTemporaryFiles();
  const sendRequest = (request: Request) => services.fetch(request);

  const services: FakeServices = {
    presetServerUrl: serverUrl,
    fetch: request => network.sendRequest(request),
    network,
    networkMonitor: network,
    fileSystem,
    tokenStore: previousServices?.tokenStore ?? new FakeTokenStore(),
    keyValueStore: previousServices?.keyValueStore ?? new FakeKeyValueStore(),
    fileStore: new FakeFileStore(fileSystem, sendRequest),
    photoPicker: new FakePhotoPicker(fileSystem),
    documentPicker: new FakeDocumentPicker(fileSystem),
    fileSharer: new FakeFileSharer(sendRequest),
    pushGateway,
    localNotifier: new FakeLocalNotifier(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    systemLinks: new FakeSystemLinks(),
    localeProvider: { getLanguageCodes: () => languageCodes },
    DateTimePicker: FakeDateTimePicker,
    PdfViewer: FakePdfViewer,
  };
  return services;
}
