import { uploadMultipart } from '../uploadMultipart';

function startUpload() {
  const xhr = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    upload: { onprogress: jest.fn() },
    onload: jest.fn(),
    onerror: jest.fn(),
    ontimeout: jest.fn(),
  };
  Object.assign(globalThis, {
    XMLHttpRequest: jest.fn(() => xhr),
    FormData: jest.requireActual('react-native/Libraries/Network/FormData')
      .default,
  });
  const onProgress = jest.fn();
  const response = uploadMultipart('file:///documents/a.jpg', {
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
    url: 'https://a.example/media',
    headers: { Authorization: 'Bearer access' },
    fields: { id: 'media-1' },
    timeoutMs: 1000,
    onProgress,
  });
  return { xhr, response, onProgress };
}

test('sends the fields and a typed file part', () => {
  const { xhr } = startUpload();

  expect(xhr.send.mock.lastCall[0].getParts()).toMatchObject([
    { fieldName: 'id', string: 'media-1' },
    {
      fieldName: 'file',
      uri: 'file:///documents/a.jpg',
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});

test('sends the request headers', () => {
  const { xhr } = startUpload();

  expect(xhr.setRequestHeader.mock.calls).toEqual([
    ['Authorization', 'Bearer access'],
  ]);
});

test('resolves with an error response', async () => {
  const { xhr, response } = startUpload();

  Object.assign(xhr, { status: 413, responseText: '{}' }).onload();

  expect(await response).toEqual({ status: 413, body: '{}' });
});

test('reports progress as a fraction', () => {
  const { xhr, onProgress } = startUpload();

  xhr.upload.onprogress({ loaded: 50, total: 200 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  ['onerror', 'network error'],
  ['ontimeout', 'timed out at 1000 ms'],
] as const)('rejects after %s', async (handlerName, expectedMessage) => {
  const { xhr, response } = startUpload();

  xhr[handlerName]();

  await expect(response).rejects.toThrow(expectedMessage);
});
