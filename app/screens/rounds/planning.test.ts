import { fireEvent, screen } from '@testing-library/react-native';
import { insertCustomer } from '../../../test/builders/customers';
import { insertRound } from '../../../test/builders/rounds';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp, runInteraction } from '../../../test/renderApp';
import { expectStops, openRound } from '../../../test/roundScreen';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function openRoundsTab() {
  await renderApp(dependencies);
  await openTab('Rounds');
}

async function openAddToRoundSheet() {
  await renderApp(dependencies);
  await pressButton(/Bar Roma/);
  await pressButton(/Add to round/);
}

describe('list', () => {
  test('groups rounds into today, upcoming and past', async () => {
    for (const date of ['2027-01-09', '2027-01-10', '2027-01-11'])
      await insertRound(dependencies, { name: date, date });
    await openRoundsTab();
    const texts = await screen.findAllByText(/^(Today|Upcoming|Past|2027-.*)$/);
    expect(texts.map((text) => text.props.children).join(' ')).toBe(
      'Today 2027-01-10 Upcoming 2027-01-11 Past 2027-01-09'
    );
  });

  test('shows the progress of a round', async () => {
    const stops = ['visited', 'skipped', 'planned'].map((status) => ({ name: status, status }));
    await insertRound(dependencies, { stops });
    await openRoundsTab();
    expect(await screen.findByText('10 Jan · 1 of 3 visited · 1 skipped')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('creates and opens a round', async () => {
    await openRoundsTab();
    await pressButton('Plan your first round');
    await fillField('Name', 'Modena');
    await pressButton('Create round');
    expect(await screen.findByRole('heading', { name: 'Modena' })).toBeOnTheScreen();
  });

  test('requires a name', async () => {
    await openRoundsTab();
    await pressButton('Plan your first round');
    await fillField('Name', ' ');
    await pressButton('Create round');
    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('asks before discarding a typed name', async () => {
    await openRoundsTab();
    await pressButton('Plan your first round');
    await fillField('Name', 'Modena');
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  test('renames the round', async () => {
    await openRound([]);
    await pressButton('More actions');
    await pressButton('Edit name and date');
    await fillField('Name', 'Modena');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Modena' })).toBeOnTheScreen();
  });

  test('opens a duplicate on the same weekday of the next week', async () => {
    await openRound([{ name: 'A', status: 'visited' }]);
    await pressButton('More actions');
    await pressButton('Duplicate to another date');
    await pressButton('Duplicate');
    expect(await screen.findByText(/17 January · 0 of 1 visited/)).toBeOnTheScreen();
  });

  test('deletes the round after confirmation', async () => {
    await openRound([{ name: 'A' }]);
    await pressButton('More actions');
    await pressButton('Delete round');
    await pressButton('Delete');
    expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
  });
});

describe('adding customers', () => {
  async function openPicker(stops, businessNames) {
    await insertRound(dependencies, { stops });
    for (const businessName of businessNames) await insertCustomer(dependencies, { businessName });
    await openRoundsTab();
    await pressButton(/Bologna centre/);
    await pressButton('Add customers');
  }

  async function selectCustomer(name) {
    await runInteraction(() => fireEvent.changeText(screen.getAllByRole('searchbox').at(-1), name));
    await pressButton(new RegExp(name), 'checkbox');
  }

  test('keeps the selection across searches', async () => {
    await openPicker([], ['Bar Roma', 'Enoteca', 'Panificio']);
    await selectCustomer('Panificio');
    await selectCustomer('Bar Roma');
    await pressButton('Add 2 customers');
    await expectStops(['09:00 Panificio', '10:00 Bar Roma']);
  });

  test('a customer that is in the round cannot be selected', async () => {
    await openPicker([{ name: 'Bar Roma' }], []);
    await screen.findByText('In the round');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('refuses the 101st stop and states the limit', async () => {
    const stops = Array.from({ length: 99 }, (_, index) => ({ name: `Shop ${index}` }));
    await openPicker(stops, ['Bar Roma', 'Enoteca']);
    await selectCustomer('Bar Roma');
    await selectCustomer('Enoteca');
    expect(await screen.findByText('A round can have at most 100 stops.')).toBeOnTheScreen();
  });

  test('the customer page appends the customer to a round', async () => {
    await insertRound(dependencies, { stops: [{ name: 'Enoteca' }] });
    await insertCustomer(dependencies, { businessName: 'Bar Roma' });
    await openAddToRoundSheet();
    await pressButton(/Bologna centre/);
    await pressButton('Open');
    await expectStops(['09:00 Enoteca', '10:00 Bar Roma']);
  });

  test('the customer page starts a new round with the customer', async () => {
    await insertCustomer(dependencies, { businessName: 'Bar Roma' });
    await openAddToRoundSheet();
    await pressButton('New round');
    await pressButton('Create round');
    await expectStops(['09:00 Bar Roma']);
  });
});
