import { act, renderHook, screen } from '@testing-library/react-native';
import { measureClockOffset } from '../clockOffset';
import { useEnqueueWrite } from '../useEnqueueWrite';
import { createMemberWrapper } from './createMemberWrapper';

const PHONE_TIME = '2027-01-11T01:00:00.000Z';

let app: Awaited<ReturnType<typeof createMemberWrapper>>;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(PHONE_TIME) });
  app = await createMemberWrapper();
});

function saveFollowUp() {
  const { result } = renderHook(useEnqueueWrite, { wrapper: app.wrapper });
  return act(() =>
    result.current({
      kind: 'followUp',
      id: 'follow-up-1',
      body: { customerId: 'customer-1', text: 'Called' },
      title: 'Wang Lei',
      editRoute: { name: 'Sync', params: undefined },
    }),
  );
}

test.each([
  [
    'the server is a day behind',
    'mortise',
    '2027-01-10T01:00:00.000Z',
    '2027-01-10T01:00:00.000Z',
  ],
  [
    'the server is a second behind',
    'mortise',
    '2027-01-11T00:59:59.000Z',
    PHONE_TIME,
  ],
  [
    'a captive portal answers',
    'portal',
    '2020-01-01T00:00:00.000Z',
    PHONE_TIME,
  ],
])(
  'corrects the capture time when %s',
  async (_name, service, responseTime, expectedTime) => {
    const headers = { Date: new Date(responseTime).toUTCString() };
    app.services.fetch = async () =>
      new Response(JSON.stringify({ service }), { headers });
    await measureClockOffset(app.services, app.session);

    await saveFollowUp();

    expect(app.queue.store.getSnapshot().entries[0].capturedAt).toBe(
      expectedTime,
    );
  },
);

test('a response that arrives an hour late does not shift the capture time', async () => {
  const lateTime = '2027-01-11T02:00:00.000Z';
  app.services.fetch = async () => {
    const headers = { Date: new Date().toUTCString() };
    jest.setSystemTime(new Date(lateTime));
    return Response.json({ service: 'mortise' }, { headers });
  };
  await measureClockOffset(app.services, app.session);

  await saveFollowUp();

  expect(app.queue.store.getSnapshot().entries[0].capturedAt).toBe(lateTime);
});

test('a save on a full disk fails visibly', async () => {
  app.services.keyValueStore.setFull(true);

  expect(await saveFollowUp()).toBe(false);
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});
