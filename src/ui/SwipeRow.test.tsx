import { fireEvent, render, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';

import { ListRow } from './ListRow';
import { SwipeRow } from './SwipeRow';

beforeEach(() => {
  jest.useFakeTimers();
});

function renderRow() {
  const onDelete = jest.fn();

  const createRow = (recordKey: string) => (
    <SwipeRow recordKey={recordKey} actions={[{ label: 'Delete', icon: Trash, onPress: onDelete }]}>
      <ListRow title="Reading" />
    </SwipeRow>
  );
  render(createRow('first'));
  return { onDelete, createRow };
}

function swipeRow() {
  fireEvent(screen.getByText('Reading'), 'swipeableOpenStartDrag');
}

it('exposes no action before a swipe', () => {
  renderRow();

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('runs an action after a swipe', () => {
  const { onDelete } = renderRow();
  swipeRow();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('closes when recordKey changes', () => {
  const { createRow } = renderRow();
  swipeRow();

  screen.rerender(createRow('second'));

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
