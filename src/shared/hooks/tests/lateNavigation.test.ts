import { useNavigation } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { createMemberWrapper } from '../../infrastructure/sync/tests/createMemberWrapper';
import { useDeletion } from '../useDeletion';
import { useOpenDocument } from '../useOpenDocument';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: jest.fn(),
}));
jest.mock('../../ui/useConfirmation', () => ({
  ...jest.requireActual('../../ui/useConfirmation'),
  useConfirmation: () => async () => true,
}));

describe.each([
  ['is still on the screen', true, 1],
  ['has left the screen', false, 0],
])('when the user %s', (_, isFocused, expectedCount) => {
  async function renderOnScreen<Result>(useHook: () => Result) {
    const navigation = {
      isFocused: () => isFocused,
      goBack: jest.fn(),
      navigate: jest.fn(),
    };
    jest.mocked(useNavigation).mockReturnValue(navigation);
    const { wrapper } = await createMemberWrapper();
    return {
      navigation,
      action: renderHook(useHook, { wrapper }).result.current,
    };
  }

  test(`a deletion closes ${expectedCount} screens`, async () => {
    const { navigation, action } = await renderOnScreen(useDeletion);

    await action({ title: 'Delete?' }, async () => undefined);

    expect(navigation.goBack).toHaveBeenCalledTimes(expectedCount);
  });

  test(`a generated document opens ${expectedCount} screens`, async () => {
    const { navigation, action } = await renderOnScreen(useOpenDocument);

    await action('Quotation', async () => ({
      data: { key: 'quotation.pdf' },
      response: new Response(),
    }));

    expect(navigation.navigate).toHaveBeenCalledTimes(expectedCount);
  });
});
