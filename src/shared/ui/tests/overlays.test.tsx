import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Button } from '../Button';
import { DISMISSAL_DURATION_MS } from '../overlay/useOverlayStack';
import { Sheet } from '../Sheet';
import {
  useCancelConfirmationOnUnmount,
  useConfirmation,
} from '../useConfirmation';
import { useToast } from '../useToast';
import { advanceTime, renderUi } from './renderUi';

jest.useFakeTimers();

/** Returns the labels of the modals that enclose `text`, outermost first. */
function getModalPath(text: string) {
  const labels = [];
  for (let node = screen.getByText(text).parent; node; node = node.parent) {
    if (node.type === Modal) {
      labels.unshift(node.props['aria-label']);
    }
  }
  return labels;
}

function DeleteButton({ onAnswer = jest.fn() }) {
  const confirm = useConfirmation();
  return (
    <Button
      label="Remove"
      onPress={() =>
        confirm({ title: 'Sure?', confirmLabel: 'Delete' }).then(onAnswer)
      }
    />
  );
}

function SessionContent() {
  useCancelConfirmationOnUnmount();
  return <DeleteButton />;
}

function ToastButton({ onUndo = jest.fn() }) {
  const showToast = useToast();
  return (
    <Button
      label="Save"
      onPress={() =>
        showToast({
          message: 'Saved',
          action: { label: 'Undo', onPress: onUndo },
        })
      }
    />
  );
}

function SiblingSheets({ openTitle }: { openTitle: string }) {
  return ['First', 'Second'].map(title => (
    <Sheet
      key={title}
      title={title}
      isOpen={title === openTitle}
      onClose={jest.fn()}
    />
  ));
}

function NestedSheets({ isOpen }: { isOpen: boolean }) {
  return (
    <Sheet title="Outer" isOpen={isOpen} onClose={jest.fn()}>
      <Sheet title="Inner" isOpen onClose={jest.fn()} />
    </Sheet>
  );
}

function closeMeasuredSheet() {
  renderUi(<Sheet title="Status" isOpen onClose={jest.fn()} />);
  fireEvent(screen.getByTestId('sheet-panel'), 'layout', {
    nativeEvent: { layout: { y: 400 } },
  });
  screen.rerender(<></>);
}

const queryClosingSheet = () => screen.queryByTestId('closing-sheet');

describe('Sheet', () => {
  test('the Android back button requests closing', () => {
    const onClose = jest.fn();
    renderUi(<Sheet title="Status" isOpen onClose={onClose} />);
    fireEvent(screen.getByText('Status'), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a sibling is presented only after the previous sheet is dismissed', async () => {
    renderUi(<SiblingSheets openTitle="First" />);
    screen.rerender(<SiblingSheets openTitle="Second" />);
    expect(screen.queryByText(/First|Second/)).toBeNull();
    await advanceTime(DISMISSAL_DURATION_MS);
    expect(getModalPath('Second')).toEqual(['Second']);
  });

  test('a sheet that its owner unmounts slides out', () => {
    closeMeasuredSheet();
    expect(queryClosingSheet()).not.toBeNull();
  });

  test('the closing sheet is removed after the dismissal', async () => {
    closeMeasuredSheet();
    await advanceTime(DISMISSAL_DURATION_MS);
    expect(queryClosingSheet()).toBeNull();
  });

  test('nested sheets are dismissed innermost first', async () => {
    renderUi(<NestedSheets isOpen />);
    expect(getModalPath('Inner')).toEqual(['Outer', 'Inner']);
    screen.rerender(<NestedSheets isOpen={false} />);
    expect(screen.getByText(/Outer|Inner/)).toHaveTextContent('Outer');
    await advanceTime(DISMISSAL_DURATION_MS);
    expect(screen.queryByText('Outer')).toBeNull();
  });
});

describe('useConfirmation', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('%s resolves with %s', async (name, expected) => {
    const onAnswer = jest.fn();
    renderUi(<DeleteButton onAnswer={onAnswer} />);
    fireEvent.press(screen.getByText('Remove'));
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(DISMISSAL_DURATION_MS);
    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  test('useCancelConfirmationOnUnmount closes an unanswered confirmation', async () => {
    renderUi(<SessionContent />);
    fireEvent.press(screen.getByText('Remove'));
    screen.rerender(<></>);
    await advanceTime(DISMISSAL_DURATION_MS);
    expect(screen.queryByText('Sure?')).toBeNull();
  });

  test('the confirmation is nested in the open sheet', () => {
    renderUi(
      <Sheet
        title="Room"
        isOpen
        onClose={jest.fn()}
        footer={<DeleteButton />}
      />,
    );
    fireEvent.press(screen.getByText('Remove'));
    expect(getModalPath('Sure?')).toEqual(['Room', 'Sure?']);
  });
});

describe('useToast', () => {
  test('the toast is rendered inside the open sheet', () => {
    renderUi(
      <Sheet
        title="Room"
        isOpen
        onClose={jest.fn()}
        footer={<ToastButton />}
      />,
    );
    fireEvent.press(screen.getByText('Save'));
    expect(getModalPath('Saved')).toEqual(['Room']);
  });

  test('the action runs and dismisses the toast', () => {
    const onUndo = jest.fn();
    renderUi(<ToastButton onUndo={onUndo} />);
    fireEvent.press(screen.getByText('Save'));
    fireEvent.press(screen.getByText('Undo'));
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('the toast expires', async () => {
    renderUi(<ToastButton />);
    fireEvent.press(screen.getByText('Save'));
    await advanceTime(6000);
    expect(screen.queryByText('Saved')).toBeNull();
  });
});
