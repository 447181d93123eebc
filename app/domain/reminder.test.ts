import { calculatePresetTime, combineDateAndTime, getReminderGroup } from './reminder';

const NOW = new Date('2027-01-31T10:30:45');

const convertToInstant = (localTime) => new Date(localTime).toISOString();

test.each([
  ['inAnHour', '2027-01-31T11:30'],
  ['tomorrow', '2027-02-01T09:00'],
  ['inAWeek', '2027-02-07T09:00'],
  ['inAMonth', '2027-02-28T09:00'],
])('the preset %s is %s', (preset, expectedTime) => {
  expect(calculatePresetTime(preset, NOW)).toBe(convertToInstant(expectedTime));
});

test.each([
  ['2027-01-31T10:30:45', 'due'],
  ['2027-01-31T23:59', 'today'],
  ['2027-02-01T00:00', 'upcoming'],
])('a reminder at %s is in the group %s', (localTime, expectedGroup) => {
  expect(getReminderGroup(convertToInstant(localTime), NOW)).toBe(expectedGroup);
});

test('combines a date with the local hour and minute of another day', () => {
  expect(combineDateAndTime('2027-07-15', NOW)).toBe(convertToInstant('2027-07-15T10:30'));
});
