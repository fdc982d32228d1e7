import type { DeviceServices } from '../../src/shared/ports/DeviceServices';
import type {
  UploadRequest,
  UploadResponse,
} from '../../src/shared/ports/files';

/** Sends `bytes` as the multipart field `file`, using the standard FormData of Node and browsers. */
export async function uploadBytes(
  bytes: Uint8Array,
  request: UploadRequest,
  sendRequest: DeviceServices['fetch'],
): Promise<UploadResponse> {
  const body = new FormData();
  Object.entries(request.fields).forEach(([name, value]) =>
    body.append(name, value),
  );
  body.append(
    'file',
    new File([new Uint8Array(bytes)], request.fileName, {
      type: request.mimeType,
    }),
  );
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), request.timeoutMs);
  try {
    const response = await sendRequest(
      new Request(request.url, {
        method: 'POST',
        headers: request.headers,
        body,
        signal: controller.signal,
      }),
    );
    request.onProgress?.(1);
    return { status: response.status, body: await response.text() };
  } finally {
    clearTimeout(timer);
  }
}
