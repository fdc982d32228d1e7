import { EventEmitter } from 'node:events';

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | null;
  timeoutMs: number;
}

const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  Date: 'Mon, 11 Jan 2027 08:30:00 GMT',
};

const mockEvents = new EventEmitter();
const mockSendRequest = jest.fn();

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    sendRequest: mockSendRequest,
    abortRequest: jest.fn(),
    addListener(name: string, listener: () => void) {
      mockEvents.on(name, listener);
      return { remove: () => mockEvents.off(name, listener) };
    },
  },
}));

/** Replaces Node's networking globals with React Native's, over a scripted native module. */
export function installReactNativeNetworking() {
  const requests: NativeRequest[] = [];
  const responders: ((requestId: number) => void)[] = [];

  mockEvents.removeAllListeners();
  mockSendRequest.mockImplementation(
    (
      method,
      _name,
      url,
      headers,
      body,
      _type,
      _isIncremental,
      timeoutMs,
      setId,
    ) => {
      const requestId = requests.push({
        method,
        url,
        headers,
        body,
        timeoutMs,
      });
      setId(requestId);
      process.nextTick(() => responders.shift()?.(requestId));
    },
  );

  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  Object.assign(globalThis, {
    Headers,
    Request,
    Response,
    AbortController: jest.requireActual('abort-controller').AbortController,
    XMLHttpRequest: jest.requireActual(
      'react-native/Libraries/Network/XMLHttpRequest',
    ).default,
  });

  return {
    requests,
    queueResponse(status: number, body?: object) {
      responders.push(id => {
        mockEvents.emit('didReceiveNetworkResponse', [
          id,
          status,
          RESPONSE_HEADERS,
        ]);
        mockEvents.emit('didReceiveNetworkData', [
          id,
          JSON.stringify(body) ?? '',
        ]);
        mockEvents.emit('didCompleteNetworkResponse', [id, null, false]);
      });
    },
    queueFailure() {
      responders.push(id =>
        mockEvents.emit('didCompleteNetworkResponse', [
          id,
          'Connection refused',
          false,
        ]),
      );
    },
  };
}
