import { onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createMemberWrapper } from '../../infrastructure/sync/tests/createMemberWrapper';
import type { ScreenProps } from '../../navigation/types';
import { DocumentViewerScreen } from '../DocumentViewerScreen';
import { PhotoGallery } from '../PhotoGallery';

let app: Awaited<ReturnType<typeof createMemberWrapper>>;
let signature: string;
let isReachable: boolean;
let requestCount: number;

function createFile() {
  const url = `/files/${signature}`;
  return {
    key: 'key',
    url,
    thumbnailUrl: url,
    pageUrls: [url],
    fileName: 'Plan.pdf',
    mimeType: 'application/pdf',
  };
}

function getImageUri(testId: string): string {
  return screen.getByTestId(testId).props.source.uri;
}

async function failImage(testId: string) {
  const image = await screen.findByTestId(testId);
  await act(async () => fireEvent(image, 'error'));
}

beforeEach(async () => {
  [signature, isReachable, requestCount] = ['expired', true, 0];
  app = await createMemberWrapper();
  app.services.fetch = async () => {
    requestCount += 1;
    if (!isReachable) {
      throw new Error('Network request failed.');
    }
    return new Response(JSON.stringify(createFile()));
  };
});

describe('PhotoGallery', () => {
  beforeEach(() => {
    render(<PhotoGallery photos={[createFile()]} />, { wrapper: app.wrapper });
    signature = 'renewed';
  });

  test('shows a photo without a request for its URL', () => {
    expect([getImageUri('photo-image'), requestCount]).toEqual([
      'http://127.0.0.1/files/expired',
      0,
    ]);
  });

  test('renews a URL that fails', async () => {
    await failImage('photo-image');

    await waitFor(() =>
      expect(getImageUri('photo-image')).toContain('/files/renewed'),
    );
  });

  test('does not renew in a loop', async () => {
    await failImage('photo-image');
    await failImage('photo-image');

    expect(requestCount).toBe(1);
  });

  test('renews on reconnection a URL that failed offline', async () => {
    isReachable = false;
    onlineManager.setOnline(false);
    await failImage('photo-image');

    isReachable = true;
    await act(async () => onlineManager.setOnline(true));

    await waitFor(() =>
      expect(getImageUri('photo-image')).toContain('/files/renewed'),
    );
  });
});

describe('DocumentViewerScreen', () => {
  beforeEach(async () => {
    const props = {
      route: { params: { mediaKey: 'key' } },
    } as ScreenProps<'DocumentViewer'>;
    render(<DocumentViewerScreen {...props} />, { wrapper: app.wrapper });
    await screen.findByTestId('pdf-page');
  });

  test('reloads pages whose URLs have expired', async () => {
    signature = 'renewed';
    await failImage('pdf-page');

    await waitFor(() =>
      expect(getImageUri('pdf-page')).toContain('/files/renewed'),
    );
  });

  test('offers Retry when a valid URL fails', async () => {
    await failImage('pdf-page');
    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(screen.getByTestId('pdf-page')).toBeOnTheScreen();
  });

  test('shares through a new URL', async () => {
    signature = 'renewed';
    await userEvent.press(screen.getByRole('button', { name: 'Share' }));

    await waitFor(() =>
      expect(app.services.fileSharer.sharedFiles).toMatchObject([
        { url: 'http://127.0.0.1/files/renewed', fileName: 'Plan.pdf' },
      ]),
    );
  });
});
