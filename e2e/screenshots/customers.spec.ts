import { test } from '../support/screenshots';

test('customer list', async ({ app, capture }) => {
  await app.open({ isDemo: true, simulator: { deniedPermissions: ['location'] } });
  await app.getText('Alimentari Centrale').waitFor();
  await capture('customers-list');
  await app.pressButton('More actions');
  await capture('customers-menu');
  await app.pressButton('Close');
  await app.pressButton('Nearest', 'radio');
  await capture('customers-denied');
  await app.setSimulator({ deniedPermissions: [], position: null });
  await app.pressButton('Nearest', 'radio');
  await capture('customers-no-position');
  await app.setSimulator({ position: { lat: 44.4, lon: 11.7 } });
  await app.pressButton('Retry');
  await capture('customers-nearest');
  await app.fillFields({ 'Name, city or contact': 'qwerty' });
  await capture('customers-no-match');
  await app.setSimulator({ failingSql: 'FROM customers' });
  await app.fillFields({ 'Name, city or contact': 'bar' });
  await capture('customers-error');
});

test('customer page', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.pressButton(/Alimentari Centrale/);
  await app.getText('Order history').waitFor();
  await capture('customer-orders');
  await app.pressButton(/^Events/, 'tab');
  await capture('customer-events');
  await app.pressButton('Edit customer');
  await capture('customer-form');
  await app.fillFields({ Address: 'Via Nuova 3' });
  await app.pressButton('Save');
  await capture('customer-address-changed');
  await app.pressButton('Check the pin');
  await capture('customer-pin');
  await app.setSimulator({ deniedPermissions: ['location'] });
  await app.pressButton('Use my position');
  await capture('customer-pin-denied');
});

test('customer page without a Maps key or readable orders', async ({ app, capture }) => {
  await app.open({ isDemo: true, simulator: { hasMapsKey: false } });
  await app.setSimulator({ failingSql: 'CROSS JOIN suppliers' });
  await app.fillFields({ 'Name, city or contact': 'belvedere' });
  await app.pressButton(/Hotel Belvedere/);
  await capture('customer-no-map');
  await app.pressButton('Edit the pin');
  await capture('customer-pin-no-map');
});

test('customer that fails to load', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.getText('Alimentari Centrale').waitFor();
  await app.setSimulator({ failingSql: 'FROM customers' });
  await app.pressButton(/Alimentari Centrale/);
  await capture('customer-error');
});

test('new customer', async ({ app, capture }) => {
  await app.open();
  await capture('customers-empty');
  await app.pressButton('Add your first customer');
  await app.pressButton('Save');
  await capture('customer-form-invalid');
  await app.fillFields({ 'Business name': 'Antica Drogheria e Torrefazione Fratelli Bellavista', City: 'Castro' });
  await app.pressButton('Locate');
  await capture('customer-town-not-found');
  await app.pressButton('Change country');
  await capture('customer-country');
  await app.fillFields({ 'Search countries': 'ital' });
  await app.pressButton('Italy');
  await app.getButton(/Castro \(LE\)/).waitFor();
  await capture('customer-town-choice');
  await app.pressButton(/Castro \(BG\)/);
  await capture('customer-town-found');
  await app.pressButton('Done');
  await capture('customer-form-located');
  await app.setSimulator({ geocoder: 'offline' });
  await app.pressButton('Locate');
  await capture('customer-lookup-failed');
  await app.pressButton('Close');
  await app.pressButton('Remove the pin');
  await app.pressButton('Save');
  await app.pressButton(/Antica Drogheria/);
  await capture('customer-new');
  await app.pressButton('Add to round');
  await capture('rounds-add-to-empty');
  await app.pressButton('Close');
  await app.pressButton('Edit customer');
  await app.pressButton('Delete customer');
  await capture('customer-delete');
});
