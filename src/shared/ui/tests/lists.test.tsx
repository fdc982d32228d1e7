import { fireEvent, screen } from '@testing-library/react-native';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { DISMISSAL_DURATION_MS } from '../overlay/useOverlayStack';
import { PagedList } from '../PagedList';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';
import { SortableList } from '../SortableList';
import { advanceTime, renderUi } from './renderUi';

jest.useFakeTimers();

const STAGES = ['Tiling', 'Carpentry', 'Painting'];

async function openSortMenu(stage: string, onReorder = jest.fn()) {
  renderUi(
    <Screen>
      <SortableList
        items={STAGES}
        getKey={String}
        getLabel={String}
        onReorder={onReorder}
        renderItem={(item, handle) => <ListRow title={item} action={handle} />}
      />
    </Screen>,
  );
  await advanceTime(0);
  fireEvent.press(screen.getByLabelText(`Reorder ${stage}`));
}

describe('SortableList', () => {
  test.each([
    ['Move up', ['Carpentry', 'Tiling', 'Painting']],
    ['Move down', ['Tiling', 'Painting', 'Carpentry']],
  ])('%s reorders without dragging', async (label, expected) => {
    const onReorder = jest.fn();
    await openSortMenu('Carpentry', onReorder);
    fireEvent.press(screen.getByText(label));
    await advanceTime(DISMISSAL_DURATION_MS);
    expect(onReorder).toHaveBeenCalledWith(expected);
  });

  test('the first item cannot move up', async () => {
    await openSortMenu('Tiling');
    expect(screen.getByText(/^Move/)).toHaveTextContent('Move down');
  });
});

test.each([
  [STAGES, 3, 0],
  [[], 0, 1],
])(
  'PagedList with %j shows %i rows and %i empty slots',
  async (items, rowCount, emptySlotCount) => {
    renderUi(
      <PagedList
        items={items}
        getKey={String}
        onRefresh={jest.fn()}
        empty={<Skeleton />}
        renderItem={item => <ListRow title={item} onPress={jest.fn()} />}
      />,
    );
    await advanceTime(100);
    expect(screen.queryAllByRole('button')).toHaveLength(rowCount);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(emptySlotCount);
  },
);

test.each([
  ['Wang Lei', 'WL'],
  [' mary jane watson ', 'MW'],
  ['Li', 'L'],
  ['王先生', '王'],
])('the avatar of "%s" reads %s', (name, expected) => {
  renderUi(<Avatar name={name} />);
  expect(
    screen.getByText(expected, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
