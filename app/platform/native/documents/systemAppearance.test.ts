import { Appearance } from 'react-native';
import { systemAppearance } from './systemAppearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('translates the appearance %p to the colour scheme %p', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  systemAppearance.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
