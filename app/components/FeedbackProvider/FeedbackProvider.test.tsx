import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Text } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { THEMES } from '@/config/theme';
import { useFeedback } from '@/context/FeedbackContext';
import { i18n } from '@/lang';
import { FeedbackProvider } from './index';

jest.useFakeTimers();

let feedback;

function TestScreen({ sheetTitles }) {
  feedback = useFeedback();
  return (
    <>
      <Text role="heading">Screen</Text>
      {sheetTitles.map((title) => (
        <BottomSheetModal key={title} title={title} onDismiss={jest.fn()} />
      ))}
    </>
  );
}

function createApp(sheetTitles) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={THEMES.light}>
        <FeedbackProvider>
          <TestScreen sheetTitles={sheetTitles} />
        </FeedbackProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function getAccessibleHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

test('a screen reader reaches only the top sheet', () => {
  render(createApp(['Lower']));
  screen.rerender(createApp(['Lower', 'Upper']));
  expect(getAccessibleHeadings()).toEqual(['Upper']);
});

test('a screen reader reaches the screen again after its sheet closes', () => {
  render(createApp(['Sheet']));
  screen.rerender(createApp([]));
  expect(getAccessibleHeadings()).toEqual(['Screen']);
});

test('a confirmation hides the screen and its sheets with aria-hidden, which Android honours', () => {
  render(createApp(['Sheet']));
  act(() => void feedback.requestConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Delete' }));
  expect(screen.toJSON()[0].props['aria-hidden']).toBe(true);
});

test('VoiceOver announces a message', () => {
  render(createApp([]));
  act(() => feedback.showMessage('Saved'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
});

test('dismissing an error leaves the message of another', () => {
  render(createApp([]));
  act(() => feedback.showError(new Error('ENOSPC')));
  act(() => feedback.dismissError(new Error('EIO')));
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});
