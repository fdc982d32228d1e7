import { DocumentViewerScreen } from '../../shared/media/DocumentViewerScreen';
import type { Feature } from '../../shared/navigation/types';
import { ConflictCopyScreen } from './screens/ConflictCopyScreen';
import { SyncScreen } from './screens/SyncScreen';

export { SyncBanner } from './components/SyncBanner';
export { SyncProvider } from './components/SyncProvider';

export const syncFeature: Feature = {
  screens: {
    Sync: SyncScreen,
    ConflictCopy: ConflictCopyScreen,
    DocumentViewer: DocumentViewerScreen,
  },
};
