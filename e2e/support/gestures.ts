import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

const LAYOUT = { width: 320, height: 240 };

/** Gives the view `testId` the size that a phone's layout pass would. */
export async function layOutView(testId: string): Promise<void> {
  fireEvent(await screen.findByTestId(testId), 'layout', {
    nativeEvent: { layout: LAYOUT },
  });
}

/** Drags from the centre of a view that `layOutView` sized, a quarter of its width to the right. */
export function dragFromCenter(gestureTestId: string): void {
  const start = { x: LAYOUT.width / 2, y: LAYOUT.height / 2 };
  const end = { ...start, x: start.x + LAYOUT.width / 4 };
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      start,
      start,
      end,
      end,
    ]),
  );
}

export async function drawSignature(): Promise<void> {
  await layOutView('signature-pad');
  dragFromCenter('signature-gesture');
}
