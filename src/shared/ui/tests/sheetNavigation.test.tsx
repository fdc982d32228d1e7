import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { DISMISSAL_DURATION_MS } from '../overlay/useOverlayStack';
import { Sheet } from '../Sheet';
import { advanceTime, renderUi } from './renderUi';

jest.useFakeTimers();

type Routes = { Form: undefined; Record: undefined };

const Stack = createNativeStackNavigator<Routes>();
const FormScreen = () => <Sheet title="Room" isOpen onClose={jest.fn()} />;
const RecordScreen = () => null;

/** Navigates while a sheet is open, as a notification press does. */
async function openRecordOverSheet() {
  const navigation = createNavigationContainerRef<Routes>();
  renderUi(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByText('Room');
  act(() => navigation.navigate('Record'));
  await advanceTime(DISMISSAL_DURATION_MS);
  return navigation;
}

test('a sheet is dismissed while another screen covers its own', async () => {
  await openRecordOverSheet();

  expect(
    screen.queryByText('Room', { includeHiddenElements: true }),
  ).toBeNull();
});

test('the sheet returns with its screen', async () => {
  const navigation = await openRecordOverSheet();

  act(() => navigation.goBack());

  expect(await screen.findByText('Room')).toBeOnTheScreen();
});
