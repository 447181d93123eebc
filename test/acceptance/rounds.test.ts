import { pressButton } from '../renderApp';
import { expectStops, getMapPins, openRound } from '../roundScreen';

test('acceptance 9: a round lists its stops in time order, numbers their pins and opens directions', async () => {
  const { urlOpener } = await openRound([
    { name: 'Bar Roma', time: '09:00', pin: { lat: 44.5, lon: 11.3, isApproximate: false } },
    { name: 'Enoteca', time: '11:00', pin: { lat: 44.6, lon: 11.4, isApproximate: false } },
    { name: 'Panificio', time: '10:00', pin: { lat: 44.7, lon: 11.5, isApproximate: false } },
  ]);

  await expectStops(['09:00 Bar Roma', '10:00 Panificio', '11:00 Enoteca']);
  expect(getMapPins()).toEqual(['1 Bar Roma', '2 Panificio', '3 Enoteca']);

  await pressButton('Navigate to Panificio');
  expect(urlOpener.openedUrls).toEqual(['maps://?daddr=44.700000,11.500000']);
});
