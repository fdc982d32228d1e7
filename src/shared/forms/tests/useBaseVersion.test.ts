import { renderHook } from '@testing-library/react-native';
import { ApiError } from '../../infrastructure/api/ApiError';
import { useBaseVersion } from '../useBaseVersion';

const OPENED = { updatedAt: '2027-01-11T08:00:00Z', name: 'A', note: '' };
const RENAMED = { ...OPENED, updatedAt: '2027-01-11T08:05:00Z', name: 'B' };

async function getVersion({ updatedAt }: { updatedAt: string }) {
  return updatedAt;
}

/** Returns `sendEdit` of a form that opened with OPENED and then refetched RENAMED. */
async function renderRefetchedForm(isFormCurrent = false) {
  const { result, rerender } = await renderHook(
    (record: typeof OPENED) => useBaseVersion(record, isFormCurrent),
    { initialProps: OPENED },
  );
  await rerender(RENAMED);
  return result.current;
}

test('an edit of the field that a colleague changed has the opened version', async () => {
  const sendEdit = await renderRefetchedForm();

  const version = await sendEdit(RENAMED, { name: 'C' }, getVersion);

  expect(version).toBe(OPENED.updatedAt);
});

test('an edit of another field has the latest version', async () => {
  const sendEdit = await renderRefetchedForm();

  const version = await sendEdit(RENAMED, { note: 'New' }, getVersion);

  expect(version).toBe(RENAMED.updatedAt);
});

test('a form that showed the refetched values has the latest version', async () => {
  const sendEdit = await renderRefetchedForm(true);

  const version = await sendEdit(RENAMED, { name: 'C' }, getVersion);

  expect(version).toBe(RENAMED.updatedAt);
});

test('a save after a conflict has the version of the conflict, also before a refetch', async () => {
  const { result } = await renderHook(() => useBaseVersion(OPENED));
  const conflict = new ApiError(409, {
    code: 'stale_write',
    message: 'The record has a later updatedAt.',
    currentRecord: RENAMED,
  });
  await expect(
    result.current(OPENED, { note: 'New' }, () => Promise.reject(conflict)),
  ).rejects.toBe(conflict);

  const version = await result.current(OPENED, { note: 'New' }, getVersion);

  expect(version).toBe(RENAMED.updatedAt);
});
