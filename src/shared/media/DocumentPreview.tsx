import { useState } from 'react';
import { useSession } from '../infrastructure/session/useSession';
import { useDeviceServices } from '../ports/DeviceServices';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ScrollBody } from '../ui/ScrollBody';
import { Spinner } from '../ui/Spinner';
import { useMediaText } from './locales';
import type { MediaFile } from './useMediaUpload';

interface Props {
  file: MediaFile;
  /** Fetches `file` again, with new URLs. */
  onReload: () => Promise<unknown>;
}

export function DocumentPreview({ file, onReload }: Props) {
  const t = useMediaText();
  const { PdfViewer } = useDeviceServices();
  const { serverUrl } = useSession();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [isReloading, setIsReloading] = useState(false);
  const pageUrls = file.mimeType.startsWith('image/')
    ? [file.url]
    : file.pageUrls;

  /** If the URLs had expired, the new ones differ from `failedUrl` and load by themselves. */
  async function handleError() {
    setFailedUrl(file.url);
    setIsReloading(true);
    await onReload();
    setIsReloading(false);
  }

  if (pageUrls.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          illustration="clipboard"
          title={file.fileName}
          message={t('viewer.noPreview')}
        />
      </ScrollBody>
    );
  }
  if (isReloading) {
    return <Spinner className="flex-1 justify-center" />;
  }
  if (file.url === failedUrl) {
    return (
      <ScrollBody>
        <ErrorState
          title={t('viewer.loadFailedTitle')}
          message={t('viewer.loadFailedMessage')}
          onRetry={() => setFailedUrl(null)}
        />
      </ScrollBody>
    );
  }
  return (
    <PdfViewer
      pageUrls={pageUrls.map(url => serverUrl + url)}
      onError={handleError}
    />
  );
}
