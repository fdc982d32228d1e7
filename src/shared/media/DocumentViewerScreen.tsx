import { useQuery } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { QueryScreen } from '../components/QueryScreen';
import { useErrorToast } from '../errors/useErrorToast';
import { ApiError } from '../infrastructure/api/ApiError';
import { createQuery } from '../infrastructure/query/queryKeys';
import { useSession } from '../infrastructure/session/useSession';
import type { ScreenProps } from '../navigation/types';
import { useDeviceServices } from '../ports/DeviceServices';
import { Button } from '../ui/Button';
import { FooterBar } from '../ui/FooterBar';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { useToast } from '../ui/useToast';
import { DocumentPreview } from './DocumentPreview';
import { useMediaText } from './locales';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>) {
  const { mediaKey, title } = route.params;
  const t = useMediaText();
  const showToast = useToast();
  const showError = useErrorToast();
  const { fileSharer } = useDeviceServices();
  const { serverUrl } = useSession();
  const query = useQuery(
    createQuery('/media/{key}', { path: { key: mediaKey } }),
  );

  async function shareFile() {
    try {
      // The URL may have expired while the document was open.
      const { data } = await query.refetch({ throwOnError: true });
      if (data) {
        const { url, fileName, mimeType } = data;
        await fileSharer.shareFile({
          url: serverUrl + url,
          fileName,
          mimeType,
        });
      }
    } catch (error) {
      if (error instanceof ApiError) {
        showError(error);
      } else {
        showToast({ message: t('viewer.shareFailed'), tone: 'destructive' });
      }
    }
  }

  return (
    <QueryScreen query={query} title={title ?? t('viewer.title')}>
      {file => (
        <Screen
          body="list"
          header={
            <StackHeader
              title={title ?? file.fileName}
              subtitle={
                file.pageUrls.length > 0
                  ? t('viewer.pageCount', { count: file.pageUrls.length })
                  : undefined
              }
            />
          }
          footer={
            <FooterBar>
              <Button
                icon={Share2}
                label={t('viewer.share')}
                onPress={shareFile}
              />
            </FooterBar>
          }
        >
          <DocumentPreview file={file} onReload={() => query.refetch()} />
        </Screen>
      )}
    </QueryScreen>
  );
}
