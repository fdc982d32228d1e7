import { createContext, useContext, type ComponentType } from 'react';
import type {
  DocumentPicker,
  FileSharer,
  FileStore,
  PhotoPicker,
} from './files';
import type { LocalNotifier, PushGateway } from './notifications';
import type { KeyValueStore, TokenStore } from './storage';
import type {
  BackgroundScheduler,
  LocaleProvider,
  NetworkMonitor,
  SystemLinks,
} from './system';
import type { DateTimePickerProps, PdfViewerProps } from './views';

/** Everything that the app needs from the phone. An entry point passes it to `App`. */
export interface DeviceServices {
  /** The server that sign-in uses until the user enters another. */
  presetServerUrl: string | null;
  fetch: (request: Request) => Promise<Response>;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  /** Without one, notifications arrive through the company's server. */
  pushGateway?: PushGateway;
  localNotifier: LocalNotifier;
  backgroundScheduler: BackgroundScheduler;
  networkMonitor: NetworkMonitor;
  systemLinks: SystemLinks;
  localeProvider: LocaleProvider;
  /** A dialog that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) {
    throw new Error(
      'useDeviceServices requires a DeviceServicesContext provider.',
    );
  }
  return services;
}
