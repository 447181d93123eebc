import Geolocation from '@react-native-community/geolocation';
import { createLocationProvider } from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const reportFix = (onSuccess) => onSuccess({ coords: { latitude: 44.5, longitude: 11.3, accuracy: 12 } });
const reportTimeout = (_onSuccess, onError) => onError({ code: 3, message: 'Location request timed out' });

function getRequestedOptions() {
  return Geolocation.getCurrentPosition.mock.calls.map(([, , options]) => options);
}

beforeEach(() => Geolocation.getCurrentPosition.mockReset().mockImplementation(reportFix));

test('stops the library from prompting for the permission', () => {
  createLocationProvider();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true })
  );
});

test('translates the fix', async () => {
  const fix = await createLocationProvider().getCurrentPosition('coarse');

  expect(fix).toEqual({ coordinates: { lat: 44.5, lon: 11.3 }, accuracyMeters: 12 });
});

test.each([
  ['coarse', [false, true]],
  ['precise', [true, false]],
])('a %s request falls back to the other provider', async (accuracy, expectedFlags) => {
  Geolocation.getCurrentPosition.mockImplementationOnce(reportTimeout);

  await createLocationProvider().getCurrentPosition(accuracy);

  expect(getRequestedOptions().map(({ enableHighAccuracy }) => enableHighAccuracy)).toEqual(expectedFlags);
});

test('limits the duration of a request and the age of its fix', async () => {
  await createLocationProvider().getCurrentPosition('precise');

  expect(getRequestedOptions()).toMatchObject([{ timeout: 15_000, maximumAge: 10_000 }]);
});

test('rejects when both providers fail', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportTimeout);

  await expect(createLocationProvider().getCurrentPosition('coarse')).rejects.toThrow('code=3');
});
