import { useNavigation } from '@react-navigation/native';

/**
 * Returns the function that leaves the screen after an asynchronous action. It does nothing if the user has left
 * meanwhile, where `goBack` would close the screen beneath.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
