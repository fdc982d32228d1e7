import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../Button';
import { DISMISSAL_DURATION_MS } from '../overlay/useOverlayStack';
import { StackHeader } from '../StackHeader';
import { useDiscardGuard } from '../useDiscardGuard';
import { advanceTime, renderUi } from './renderUi';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

function FormScreen({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const { allowLeave } = useDiscardGuard(isDirty);
  function saveForm() {
    allowLeave();
    navigation.goBack();
  }
  return (
    <StackHeader
      title="Edit customer"
      trailing={<Button label="Save" onPress={saveForm} />}
    />
  );
}

test.each([
  ['an unchanged form closes without a question', false, ['Back'], 0],
  ['Keep editing stays on a changed form', true, ['Back', 'Keep editing'], 1],
  ['Discard leaves a changed form', true, ['Back', 'Discard'], 0],
  ['allowLeave skips the question', true, ['Save'], 0],
])('%s', async (_name, isDirty, buttonNames, expectedFormCount) => {
  renderUi(
    <NavigationContainer
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">
          {() => <FormScreen isDirty={isDirty} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  for (const name of buttonNames) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(DISMISSAL_DURATION_MS);
  }
  expect(screen.queryAllByText('Edit customer')).toHaveLength(
    expectedFormCount,
  );
});
