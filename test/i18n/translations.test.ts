import { resources } from '@/i18n/resources';

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because a singular form may spell it as a word. */
function listPlaceholders(language) {
  return Object.fromEntries(
    listEntries(resources[language]).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{(?!count)\w+/g))].sort(),
    ]),
  );
}

describe.each(['fr', 'nl'])('%s', (language) => {
  test('has every English key, with the same placeholders', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });

  test('has no empty text', () => {
    expect(listEntries(resources[language]).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
