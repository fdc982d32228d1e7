import type { UploadRequest, UploadResponse } from '../../ports/files';

/** Streams the file at `fileUri` from disk. Uses XMLHttpRequest, because fetch reports no progress. */
export function uploadMultipart(
  fileUri: string,
  request: UploadRequest,
): Promise<UploadResponse> {
  const { url, fileName, mimeType, timeoutMs } = request;
  const body = new FormData();
  Object.entries(request.fields).forEach(([name, value]) =>
    body.append(name, value),
  );
  body.append('file', { uri: fileUri, name: fileName, type: mimeType });

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', url);
    xhr.timeout = timeoutMs;
    Object.entries(request.headers).forEach(([name, value]) =>
      xhr.setRequestHeader(name, value),
    );
    xhr.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) {
        request.onProgress?.(loaded / total);
      }
    };
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () =>
      reject(new Error(`Upload of ${fileName} failed with a network error.`));
    xhr.ontimeout = () =>
      reject(new Error(`Upload of ${fileName} timed out at ${timeoutMs} ms.`));
    xhr.send(body);
  });
}
