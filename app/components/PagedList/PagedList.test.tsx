import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CardList } from './index';

jest.useFakeTimers();

const ITEMS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];

let renderItem;

function getRenderedIds() {
  return renderItem.mock.calls.map(([item]) => item.id);
}

beforeEach(() => {
  renderItem = jest.fn((item) => <Text>{item.id}</Text>);
  render(<CardList items={ITEMS} renderItem={renderItem} />);
  renderItem.mockClear();
});

test('renders no row again when only the header changes', () => {
  screen.rerender(<CardList items={ITEMS} renderItem={renderItem} header={<Text>Header</Text>} />);

  expect(getRenderedIds()).toEqual([]);
});

test('renders a row again when its previous item changes', () => {
  screen.rerender(<CardList items={[{ id: 'replacement' }, ...ITEMS.slice(1)]} renderItem={renderItem} />);

  expect(getRenderedIds().sort()).toEqual(['replacement', 'second']);
});
