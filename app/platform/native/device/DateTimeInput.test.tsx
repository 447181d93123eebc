import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { FeedbackProvider } from '@/components/FeedbackProvider';
import { THEMES } from '@/config/theme';
import { i18n } from '@/lang';
import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/hooks/useFormatter', () => ({ useFormatter: () => ({ locale: 'it-IT' }) }));
jest.useFakeTimers();

const INITIAL_DATE = new Date(2026, 2, 10);
const SELECTED_DATE = new Date(2026, 2, 17);

function createInput(props) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={THEMES.dark}>
        <FeedbackProvider>
          <DateTimeInput
            mode="date"
            title="Date"
            value={INITIAL_DATE}
            onConfirm={jest.fn()}
            onDismiss={jest.fn()}
            {...props}
          />
        </FeedbackProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  function emitDialogEvent(name, ...args) {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0][name](...args));
  }

  test('a render with new props does not reopen the dialog', () => {
    render(createInput());
    screen.rerender(createInput({ value: new Date(2026, 2, 11) }));
    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[{ mode: 'date', value: INITIAL_DATE }]]);
  });

  test('the selection goes to the latest onConfirm', () => {
    const onConfirm = jest.fn();
    render(createInput());
    screen.rerender(createInput({ onConfirm }));
    emitDialogEvent('onValueChange', {}, SELECTED_DATE);
    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test.each(['onDismiss', 'onError'])('%s dismisses the input, so that its field can open it again', (eventName) => {
    const onDismiss = jest.fn();
    render(createInput({ onDismiss }));
    emitDialogEvent(eventName, new Error('E_NO_ACTIVITY'));
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    render(createInput({ mode: 'time' })).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test("the picker follows the app's locale and theme", () => {
    render(createInput());
    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({ locale: 'it-IT', themeVariant: 'dark' });
  });

  test('only Done confirms the selection', () => {
    const onConfirm = jest.fn();
    render(createInput({ onConfirm }));
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });
});
