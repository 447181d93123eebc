import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens an event's form. A form that is already open is shown again, with its input. */
export function useOpenEvent(): (eventId: string) => void {
  const navigation = useNavigation();
  return function openEvent(eventId) {
    const routes = navigation.getState()?.routes ?? [];
    const formIndex = routes.findIndex(
      ({ name, params }) => name === 'EventForm' && params && 'eventId' in params && params.eventId === eventId
    );
    // `navigate` would give the new parameters to another event's form, if that is the current screen.
    if (formIndex === -1) navigation.dispatch(StackActions.push('EventForm', { eventId }));
    else if (formIndex < routes.length - 1) navigation.dispatch(StackActions.pop(routes.length - 1 - formIndex));
  };
}
