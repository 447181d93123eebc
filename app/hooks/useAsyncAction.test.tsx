import { act, renderHook } from '@testing-library/react-native';
import { FeedbackContext } from '@/context/FeedbackContext';
import { useAsyncAction } from './useAsyncAction';

function renderAction(action) {
  const wrapper = ({ children }) => <FeedbackContext value={{ showError: jest.fn() }}>{children}</FeedbackContext>;
  const [runAction] = renderHook(() => useAsyncAction(action), { wrapper }).result.current;
  return runAction;
}

test('ignores a call that arrives before the outcome of the previous one has rendered', async () => {
  const action = jest.fn(async () => undefined);
  const runAction = renderAction(action);

  await act(async () => {
    await runAction();
    await runAction();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

test('accepts a retry after a failure', async () => {
  const action = jest.fn().mockRejectedValue(new Error('ENOSPC'));
  const runAction = renderAction(action);

  await act(runAction);
  await act(runAction);

  expect(action).toHaveBeenCalledTimes(2);
});
