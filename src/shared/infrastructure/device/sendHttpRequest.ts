import { getRequestTimeoutMs } from '../api/requestTimeouts';

function readResponse(xhr: XMLHttpRequest): Response {
  const headers = new Headers();
  for (const line of xhr.getAllResponseHeaders().split('\r\n')) {
    const [name] = line.split(':');
    if (name) {
      headers.append(name, line.slice(name.length + 1).trim());
    }
  }
  return new Response(xhr.responseText || null, {
    status: xhr.status,
    headers,
  });
}

/**
 * `fetch` for text bodies. React Native's own resolves through `setTimeout`, and Android
 * pauses timers while the app is in the background, so background sync would never finish.
 */
export async function sendHttpRequest(request: Request): Promise<Response> {
  const { method, url, headers, signal } = request;
  const body = await request.text();
  const xhr = new XMLHttpRequest();

  await new Promise((resolve, reject) => {
    const rejectRequest = (reason: string) =>
      reject(new Error(`${method} ${url} ${reason}.`));
    xhr.open(method, url);
    // The native timeout also applies while JavaScript timers are paused.
    xhr.timeout = getRequestTimeoutMs(url);
    headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.onload = resolve;
    xhr.onerror = () => rejectRequest('failed with a network error');
    xhr.ontimeout = () => rejectRequest(`timed out at ${xhr.timeout} ms`);
    xhr.onabort = () => rejectRequest('was aborted');
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body || null);
  });
  return readResponse(xhr);
}
