import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './index';

/** Opens the keyboard over an input of height 46 at `inputTop`, leaving a viewport of height 300. */
function openKeyboard({ inputTop, scrollOffset }) {
  ScrollView.prototype.scrollTo.mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 320, 46) });
  render(<FormScrollView />);
  screen.root.props.innerViewRef.current = {};
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });
}

test('scrolls a covered input and its error line into view', () => {
  openKeyboard({ inputTop: 500, scrollOffset: 0 });
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 294 });
});

test('does not scroll when the input is visible', () => {
  openKeyboard({ inputTop: 500, scrollOffset: 400 });
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
