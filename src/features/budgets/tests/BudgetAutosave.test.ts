import { ApiError } from '../../../shared/infrastructure/api/ApiError';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { Budget } from '../domain/budget';
import {
  BudgetAutosave,
  RETRY_DELAY_MS,
  SAVE_DELAY_MS,
} from '../domain/BudgetAutosave';
import type { BudgetEdit } from '../domain/edits';
import { createDraft, createLine } from './fixtures';

const NETWORK_ERROR = new ApiError(0, {
  code: 'network',
  message: 'Network request failed',
});
const line = createLine();

function createQuantityEdit(qty: string): BudgetEdit {
  return { type: 'update', line, changes: { qty } };
}

function createFixture(storedEdits: readonly BudgetEdit[] = []) {
  const state = {
    saved: createDraft([line]),
    cached: createDraft([line]),
    storedEdits,
  };

  async function commitUpdate(
    update: Schemas['BudgetUpdate'],
  ): Promise<Budget> {
    const { saved } = state;
    if (update.updatedAt !== saved.updatedAt) {
      throw new ApiError(409, {
        code: 'stale_write',
        message: 'updatedAt is stale.',
        currentRecord: saved,
      } as Schemas['Error']);
    }
    state.saved = {
      ...saved,
      ...update,
      updatedAt: `${saved.updatedAt}+`,
    } as Budget;
    return state.saved;
  }

  const sendUpdate = jest.fn(commitUpdate);
  const autosave = new BudgetAutosave(
    {
      readBudget: async () => state.cached,
      cacheBudget: async budget => {
        state.cached = budget;
      },
      sendUpdate,
      storeEdits: edits => {
        state.storedEdits = edits;
      },
    },
    storedEdits,
  );
  autosave.subscribe(() => undefined);
  return { autosave, state, sendUpdate, commitUpdate };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('edits in quick succession are saved by one request', async () => {
  const { autosave, sendUpdate } = createFixture();

  autosave.addEdits(createQuantityEdit('2'));
  autosave.addEdits(createQuantityEdit('3'));
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(sendUpdate.mock.calls).toMatchObject([[{ lines: [{ qty: '3' }] }]]);
});

test('an edit made during a request is saved after it', async () => {
  const { autosave, state, sendUpdate, commitUpdate } = createFixture();
  sendUpdate.mockImplementationOnce(update => {
    autosave.addEdits(createQuantityEdit('3'));
    return commitUpdate(update);
  });

  autosave.addEdits(createQuantityEdit('2'));
  await autosave.flush();

  expect(state.saved.lines[0].qty).toBe('3');
});

test('a conflict keeps both the edit and the change on the server', async () => {
  const { autosave, state } = createFixture();
  state.saved = createDraft([line, createLine({ qty: '7' })], {
    updatedAt: 'newer',
  });

  autosave.addEdits(createQuantityEdit('2'));
  await autosave.flush();

  expect(state.saved.lines.map(({ qty }) => qty)).toEqual(['2', '7']);
});

test('a save whose response was lost adds no second line', async () => {
  const { autosave, state, sendUpdate, commitUpdate } = createFixture();
  sendUpdate.mockImplementationOnce(update =>
    commitUpdate(update).then(() => Promise.reject(NETWORK_ERROR)),
  );

  autosave.addEdits({ type: 'add', lines: [createLine()] });
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS + RETRY_DELAY_MS);

  expect(state.saved.lines).toHaveLength(2);
  expect(autosave.getState()).toEqual({ edits: [], error: null });
});

test('a failed save keeps the edit on the phone', async () => {
  const { autosave, state, sendUpdate } = createFixture();
  sendUpdate.mockRejectedValue(NETWORK_ERROR);

  autosave.addEdits(createQuantityEdit('2'));

  await expect(autosave.flush()).rejects.toBe(NETWORK_ERROR);
  expect(state.storedEdits).toEqual([createQuantityEdit('2')]);
});

test('edits stored before a restart are saved and then removed', async () => {
  const { state } = createFixture([createQuantityEdit('2')]);

  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(state).toMatchObject({
    saved: { lines: [{ qty: '2' }] },
    storedEdits: [],
  });
});

test('a refused save is not retried', async () => {
  const { autosave, sendUpdate } = createFixture();
  sendUpdate.mockRejectedValue(
    new ApiError(409, {
      code: 'version_not_draft',
      message: 'state=submitted.',
    }),
  );

  autosave.addEdits(createQuantityEdit('2'));
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS + RETRY_DELAY_MS);

  expect(sendUpdate).toHaveBeenCalledTimes(1);
});
