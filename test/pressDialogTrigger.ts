import { fireEvent, screen } from '@testing-library/react-native';
import { runInteraction } from './renderApp';

/** Presses a button whose handler waits for a dialog's answer, without awaiting that handler. */
export async function pressDialogTrigger(name) {
  const matches = await screen.findAllByRole('button', { name });
  await runInteraction(() => void fireEvent.press(matches.at(-1)));
}
