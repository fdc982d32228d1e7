import { renderHook } from '@testing-library/react-native';
import { createMemberWrapper } from '../../sync/tests/createMemberWrapper';
import { useApiWrite } from '../useApiWrite';

const INVITES_KEY = ['/invites', {}];

test.each([
  ['succeeds', async () => Response.json({}, { status: 201 })],
  [
    'is refused',
    async () => Response.json({ code: 'conflict' }, { status: 409 }),
  ],
  ['gets no response', () => Promise.reject(new Error('Request timed out.'))],
])('a write that %s invalidates its queries', async (_, handleRequest) => {
  const { wrapper, services, session } = await createMemberWrapper();
  services.fetch = handleRequest;
  session.queryClient.setQueryData(INVITES_KEY, []);
  const write = renderHook(useApiWrite, { wrapper }).result.current;

  await write(['invite'], api =>
    api.POST('/invites', { body: { id: 'invite', roles: ['sales'] } }),
  ).catch(() => undefined);

  expect(session.queryClient.getQueryState(INVITES_KEY)?.isInvalidated).toBe(
    true,
  );
});
