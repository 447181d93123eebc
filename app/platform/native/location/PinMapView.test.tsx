import { fireEvent, render, screen } from '@testing-library/react-native';
import { createLocationAdapters } from '.';

const mockAnimateToRegion = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="route" {...props} />,
    PROVIDER_GOOGLE: 'google',
  };
});

const { PinMapView } = createLocationAdapters({ hasMapsKey: true });
const MARKER = { id: 'stop', label: 'Bar Sport', number: 3, lat: 44.5, lon: 11.3, color: 'red', numberColor: 'white' };
const REGION = { lat: 44.5, lon: 11.3, latSpan: 0.1, lonSpan: 0.2 };
const NATIVE_REGION = { latitude: 44.5, longitude: 11.3, latitudeDelta: 0.1, longitudeDelta: 0.2 };

function buildMap(props = {}) {
  return <PinMapView markers={[MARKER]} route={[]} region={{ ...REGION }} {...props} />;
}

beforeEach(() => mockAnimateToRegion.mockClear());

test('offers no map in a build without a Maps key', () => {
  expect(createLocationAdapters({ hasMapsKey: false }).PinMapView).toBeNull();
});

test('opens the Google map at the region', () => {
  render(buildMap());

  expect(screen.getByTestId('map').props).toMatchObject({ provider: 'google', initialRegion: NATIVE_REGION });
});

test('draws a numbered marker at its coordinates', () => {
  render(buildMap());

  expect(screen.getByTestId('marker')).toHaveProp('coordinate', { latitude: 44.5, longitude: 11.3 });
  expect(screen.getByTestId('marker')).toHaveTextContent('3');
});

test('stops rasterizing a marker after its layout', () => {
  render(buildMap());

  fireEvent(screen.getByText('3'), 'layout');

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
});

test('draws the route through its points', () => {
  render(buildMap({ route: [MARKER, { lat: 45, lon: 12 }] }));

  expect(screen.getByTestId('route')).toHaveProp('coordinates', [
    { latitude: 44.5, longitude: 11.3 },
    { latitude: 45, longitude: 12 },
  ]);
});

test('defers a change of region until the map is ready', () => {
  render(buildMap());
  screen.rerender(buildMap({ region: { ...REGION, lat: 46 } }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith({ ...NATIVE_REGION, latitude: 46 });
});

test('leaves the camera alone when the region has the same values', () => {
  render(buildMap());
  fireEvent(screen.getByTestId('map'), 'mapReady');

  screen.rerender(buildMap());

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test.each([
  ['map', 'press'],
  ['map', 'poiClick'],
  ['marker', 'dragEnd'],
])('places the pin on a %s %s event', (testId, eventName) => {
  const onPlacePin = jest.fn();
  render(buildMap({ onPlacePin }));

  fireEvent(screen.getByTestId(testId), eventName, { nativeEvent: { coordinate: { latitude: 45, longitude: 12 } } });

  expect(onPlacePin).toHaveBeenCalledWith({ lat: 45, lon: 12 });
});

test('ignores a press on the marker', () => {
  const onPlacePin = jest.fn();
  render(buildMap({ onPlacePin }));
  const nativeEvent = { action: 'marker-press', coordinate: { latitude: 44.5, longitude: 11.3 } };

  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent });

  expect(onPlacePin).not.toHaveBeenCalled();
});
