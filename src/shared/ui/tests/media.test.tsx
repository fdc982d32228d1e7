import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { PhotoStrip } from '../PhotoStrip';
import { SignaturePad } from '../SignaturePad';
import { renderUi } from './renderUi';

jest.useFakeTimers();

const PHOTOS = [
  { id: 'a', thumbnailUri: 'file:///a-small.jpg', uri: 'file:///a.jpg' },
  {
    id: 'b',
    thumbnailUri: 'file:///b-small.jpg',
    uri: 'file:///b.jpg',
    isPending: true,
  },
];

describe('PhotoStrip', () => {
  test('the viewer opens on the pressed photo', () => {
    renderUi(<PhotoStrip items={PHOTOS} />);
    fireEvent.press(screen.getByLabelText('Photo 2 of 2, Waiting to upload'));
    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('the viewer pages to the previous photo', () => {
    renderUi(<PhotoStrip items={PHOTOS} />);
    fireEvent.press(screen.getByLabelText('Photo 2 of 2, Waiting to upload'));
    fireEvent.press(screen.getByLabelText('Previous photo'));
    expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
  });

  test('removing reports the photo', () => {
    const onRemove = jest.fn();
    renderUi(<PhotoStrip items={PHOTOS} onRemove={onRemove} />);
    fireEvent.press(screen.getByLabelText('Remove photo 2'));
    expect(onRemove).toHaveBeenCalledWith(PHOTOS[1]);
  });

  test('a load error is reported and shows a placeholder', () => {
    const onImageError = jest.fn();
    renderUi(<PhotoStrip items={[PHOTOS[0]]} onImageError={onImageError} />);
    fireEvent(screen.getByTestId('photo-image'), 'error');
    expect(onImageError).toHaveBeenCalledWith(PHOTOS[0]);
    expect(
      screen.getByLabelText('This photo can’t be shown right now'),
    ).toBeOnTheScreen();
  });
});

test('SignaturePad reports points clamped to 0..1', () => {
  const onChange = jest.fn();
  renderUi(<SignaturePad label="Customer" strokes={[]} onChange={onChange} />);
  fireEvent(screen.getByTestId('signature-pad'), 'layout', {
    nativeEvent: { layout: { width: 200, height: 100 } },
  });
  act(() =>
    fireGestureHandler(getByGestureTestId('signature-gesture'), [
      { x: 50, y: 50 },
      { x: 50, y: 50 },
      { x: 260, y: -10 },
      { x: 260, y: -10 },
    ]),
  );
  const [[stroke]] = onChange.mock.lastCall;
  expect([stroke[0], stroke[stroke.length - 1]]).toEqual([
    [0.25, 0.5],
    [1, 0],
  ]);
});
