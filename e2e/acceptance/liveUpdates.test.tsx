import { screen, waitFor } from '@testing-library/react-native';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SERVER_DIRECTORY } from '../../dev/runner/paths';
import { getServerPython } from '../../dev/runner/serverPython';
import { addMember, createCompany, unwrap, uploadPhoto } from '../support/api';
import { renderApp } from '../support/renderApp';
import { getServerUrl } from '../support/startServer';

const sharedServerUrl = getServerUrl();
let cluster: ReturnType<typeof spawnCluster>;
let secondServerUrl: string;

function spawnCluster() {
  return spawn(getServerPython(), ['-m', 'dev.cluster'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
}

// The app and the helpers use the first of two processes that share PostgreSQL and Redis.
beforeAll(async () => {
  cluster = spawnCluster();
  const [line]: string[] = await once(createInterface(cluster.stdout), 'line');
  [process.env.MORTISE_SERVER_URL, secondServerUrl] = line.split(' ');
});

afterAll(async () => {
  process.env.MORTISE_SERVER_URL = sharedServerUrl;
  cluster.stdin.end();
  await once(cluster, 'exit');
});

async function createSubmittedDesign() {
  const reviewer = await createCompany({ roles: ['reviewer'] });
  const designer = await addMember(reviewer, ['designer']);
  const [customerId, projectId, designId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  await unwrap(
    reviewer.api.POST('/customers', {
      body: { id: customerId, name: 'Wang Lei', phone: '13800138000' },
    }),
  );
  await unwrap(
    reviewer.api.POST('/customers/{customer_id}/change-status', {
      params: { path: { customer_id: customerId } },
      body: { status: 'measured' },
    }),
  );
  await unwrap(
    reviewer.api.POST('/projects', {
      body: {
        id: projectId,
        customerId,
        name: 'Riverside',
        designerId: designer.user.id,
      },
    }),
  );
  const files = [(await uploadPhoto(designer)).key];
  await unwrap(
    designer.api.POST('/designs', {
      body: { id: designId, projectId, title: 'Open kitchen', files },
    }),
  );
  const params = { path: { design_id: designId } };
  await unwrap(designer.api.POST('/designs/{design_id}/submit', { params }));
  return { reviewer, designer, designId };
}

test('an approval through another server process appears on the open screen', async () => {
  const { reviewer, designer, designId } = await createSubmittedDesign();
  const { localNotifier } = (await renderApp({ member: designer })).services;
  // The project assignment shows once the socket is connected.
  await waitFor(() => expect(localNotifier.shownMessages).toHaveLength(1));
  localNotifier.pressNotification({
    ...localNotifier.shownMessages[0],
    refKind: 'design',
    refId: designId,
  });
  await screen.findByText('In review');

  await unwrap(
    reviewer.api.POST('/designs/{design_id}/approve', {
      baseUrl: secondServerUrl,
      params: { path: { design_id: designId } },
      body: {},
    }),
  );

  await waitFor(() =>
    expect(screen.queryByText('In review')).not.toBeOnTheScreen(),
  );
  expect(screen.getAllByText('Approved')[0]).toBeOnTheScreen();
});
