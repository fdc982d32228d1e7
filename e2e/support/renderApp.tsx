import { configure, render, userEvent } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { App } from '../../src/app/App';
import type { Member } from './api';
import { getServerUrl } from './startServer';

configure({ asyncUtilTimeout: 30_000 });

// Real responses and socket events update the app at any time, outside act().
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

interface Options {
  /** Without one, the app starts with the tokens that `services` already holds, if any. */
  member?: Pick<Member, 'tokens'>;
  services?: FakeServices;
}

/** Renders the whole app on an in-memory phone, against the test server. */
export async function renderApp({
  member,
  services = createFakeServices({ serverUrl: getServerUrl() }),
}: Options = {}) {
  if (member) {
    await services.tokenStore.writeTokens(getServerUrl(), member.tokens);
  }
  const { unmount } = render(<App services={services} />);
  return { services, user: userEvent.setup(), unmount };
}
