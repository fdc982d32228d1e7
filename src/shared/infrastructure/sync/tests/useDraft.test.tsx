import { act, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import {
  createFakeServices,
  type FakeServices,
} from '../../../../../dev/fakes/createFakeServices';
import { useDraft, useFormDraft } from '../useDraft';
import { createMemberWrapper } from './createMemberWrapper';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function launchWithHook<Result>(useHook: () => Result) {
  services = createFakeServices({ previousServices: services });
  const { wrapper } = await createMemberWrapper(services);
  return renderHook(useHook, { wrapper }).result;
}

const useTextDraft = () => useDraft('form', () => ({ text: '' }));

function useTextForm() {
  const form = useForm({ defaultValues: { text: '' } });
  return { form, ...useFormDraft('form', form) };
}

test('a draft is restored after the app is killed', async () => {
  const draft = await launchWithHook(useTextDraft);
  await act(async () => draft.current.setValue({ text: 'Grouted' }));

  const restoredDraft = await launchWithHook(useTextDraft);

  expect(restoredDraft.current).toMatchObject({
    value: { text: 'Grouted' },
    isRestored: true,
  });
});

test('a cleared draft is not restored', async () => {
  const draft = await launchWithHook(useTextDraft);
  await act(async () => {
    draft.current.setValue({ text: 'Grouted' });
    await draft.current.clearDraft();
  });

  expect((await launchWithHook(useTextDraft)).current.isRestored).toBe(false);
});

test('a draft that cannot be stored is reported and stays in the form', async () => {
  const draft = await launchWithHook(useTextDraft);
  services.keyValueStore.setFull(true);

  await act(async () => draft.current.setValue({ text: 'Grouted' }));

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(draft.current.value).toEqual({ text: 'Grouted' });
});

test("a form's values are restored after the app is killed", async () => {
  const first = await launchWithHook(useTextForm);
  await act(async () => first.current.form.setValue('text', 'Grouted'));

  const second = await launchWithHook(useTextForm);

  expect(second.current.form.getValues()).toEqual({ text: 'Grouted' });
});

test('resetting a form does not store its cleared draft again', async () => {
  const first = await launchWithHook(useTextForm);
  await act(async () => {
    first.current.form.setValue('text', 'Grouted');
    await first.current.clearDraft();
    first.current.form.reset();
  });

  expect((await launchWithHook(useTextForm)).current.isRestored).toBe(false);
});
