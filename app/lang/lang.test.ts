import { en } from './en';
import { it as italian } from './it';

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  );
}

function mapPlaceholders(resource) {
  return Object.fromEntries(listEntries(resource).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));
}

test('English and Italian have the same keys and placeholders', () => {
  expect(mapPlaceholders(italian)).toEqual(mapPlaceholders(en));
});
