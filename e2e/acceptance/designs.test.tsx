import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createPngBytes } from '../../dev/fakes/createPngBytes';
import {
  addMember,
  createCompany,
  unwrap,
  uploadPhoto,
  type Member,
} from '../support/api';
import { fillField, pressButton, pressText } from '../support/interactions';
import { createProject } from '../support/projectRecords';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

const PLAN_FILE = {
  name: 'Plan.png',
  mimeType: 'image/png',
  bytes: createPngBytes(0xffffff),
};

let admin: Member;
let designer: Member;
let project: { id: string; name: string };

beforeEach(async () => {
  admin = await createCompany();
  designer = await addMember(admin, ['designer']);
  project = await createProject(admin, { designerId: designer.user.id });
});

async function createDraft() {
  const { key } = await uploadPhoto(designer);
  const body = {
    id: randomUUID(),
    projectId: project.id,
    title: 'Open kitchen',
    files: [key],
  };
  const { id } = await unwrap(designer.api.POST('/designs', { body }));
  return { path: { design_id: id } };
}

async function createSubmission() {
  const params = await createDraft();
  await unwrap(designer.api.POST('/designs/{design_id}/submit', { params }));
  return params;
}

async function listDesigns() {
  const params = { query: { projectId: project.id } };
  return (await unwrap(designer.api.GET('/designs', { params }))).items;
}

async function openDesigns(member: Member) {
  const app = await renderApp({ member });
  await openProject(project.name, 'Designs');
  return app;
}

async function openDesign(member: Member) {
  await openDesigns(member);
  await pressText('Open kitchen');
  await screen.findByText('Design v1');
}

async function fillNewDesignForm() {
  const app = await openDesigns(designer);
  await pressButton('Add design');
  await fillField('Title', 'Open kitchen');
  app.services.documentPicker.enqueueFiles(PLAN_FILE);
  return app;
}

test('acceptance check 5: a rejection without a comment is blocked', async () => {
  await createSubmission();
  await openDesign(await addMember(admin, ['reviewer']));

  await pressButton('Reject');
  await pressButton('Confirm rejection');

  expect(
    await screen.findByText('Add a comment to explain the rejection'),
  ).toBeOnTheScreen();
  expect(await listDesigns()).toMatchObject([{ state: 'submitted' }]);
});

test('acceptance check 5: a rejection with a comment rejects the version and notifies the designer', async () => {
  const { path } = await createSubmission();
  await openDesign(await addMember(admin, ['reviewer'], 'Qian Hui'));

  await pressButton('Reject');
  await fillField('Comment', 'Keep the wall');
  await pressButton('Confirm rejection');

  expect(await screen.findByText('Rejected by Qian Hui')).toBeOnTheScreen();
  expect(await listDesigns()).toMatchObject([
    { state: 'rejected', reviewComment: 'Keep the wall' },
  ]);
  expect(
    (await unwrap(designer.api.GET('/notifications'))).items,
  ).toContainEqual(
    expect.objectContaining({ kind: 'review_rejected', refId: path.design_id }),
  );
});

test('the designer uploads a drawing and submits the version', async () => {
  await fillNewDesignForm();

  await pressButton('Add files');
  await screen.findByText('Plan.jpg');
  await pressButton('Save draft');
  await pressButton('Submit for review');

  await screen.findByText('Submitted for review');
  expect(await listDesigns()).toMatchObject([
    { state: 'submitted', files: [{}] },
  ]);
});

test('a failed upload can be retried', async () => {
  const { services } = await fillNewDesignForm();
  services.network.setOnline(false);
  await pressButton('Add files');
  await screen.findByText(/Can’t reach the server/);
  services.network.setOnline(true);

  await pressButton('Retry Plan.png');

  expect(await screen.findByText('Plan.jpg')).toBeOnTheScreen();
});

test('the reviewer approves a version', async () => {
  await createSubmission();
  await openDesign(await addMember(admin, ['reviewer'], 'Qian Hui'));

  await pressButton('Approve');
  await pressButton('Confirm approval');

  expect(await screen.findByText(/Approved by Qian Hui/)).toBeOnTheScreen();
});

test('New version copies a submitted version into draft v2', async () => {
  await createSubmission();
  await openDesign(designer);

  await pressButton('New version');

  await screen.findByText(`v2 · ${project.name}`);
  const [copy, source] = await listDesigns();
  expect(copy).toMatchObject({
    state: 'draft',
    title: source.title,
    files: [{ key: source.files[0].key }],
  });
});

test('New version opens the draft that already exists', async () => {
  await createSubmission();
  await createDraft();
  await openDesigns(designer);
  await pressText(/^v1 ·/);

  await pressButton('New version');

  expect(await screen.findByText(`v2 · ${project.name}`)).toBeOnTheScreen();
});

test('the designer revises a rejected version with the reviewer’s comment in view', async () => {
  const params = await createSubmission();
  const reviewer = await addMember(admin, ['reviewer'], 'Qian Hui');
  await unwrap(
    reviewer.api.POST('/designs/{design_id}/reject', {
      params,
      body: { comment: 'Keep the wall' },
    }),
  );
  await openDesign(designer);

  await pressButton('New version');

  await screen.findByRole('button', { name: 'Save draft' });
  expect(await screen.findByText('Qian Hui’s comment on v1')).toBeOnTheScreen();
});

test('saving the form of a new version opens that version', async () => {
  await createSubmission();
  await openDesign(designer);
  await pressButton('New version');

  await pressButton('Save draft');

  expect(await screen.findByText('Design v2')).toBeOnTheScreen();
});

test('the designer edits a draft', async () => {
  await createDraft();
  await openDesign(designer);

  await pressButton('Edit draft');
  await fillField('Note', 'Oak floors');
  await pressButton('Save draft');

  expect(await screen.findByText('Oak floors')).toBeOnTheScreen();
});

test('the designer deletes a draft', async () => {
  await createDraft();
  await openDesign(designer);

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByText('No designs yet')).toBeOnTheScreen();
});

test('an admin without the reviewer role cannot approve, and is linked to Staff', async () => {
  await createSubmission();

  await openDesign(admin);

  expect(screen.getByRole('button', { name: 'Open Staff' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
