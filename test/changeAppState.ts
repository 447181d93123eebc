import { AppState } from 'react-native';
import { runInteraction } from './renderApp';

/** Emits `state` to the listeners of React Native's AppState mock that have not been removed. */
export function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(([eventName], index) => eventName === 'change' && results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  return runInteraction(() => listeners.forEach((listener) => listener(state)));
}
