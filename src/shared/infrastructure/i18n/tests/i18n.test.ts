// Hermes lacks both, and the polyfill must load after they are removed.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'Locale');
const { i18n } = jest.requireActual('../i18n');

i18n.addResourceBundle('en', 'test', {
  rooms_one: '{{count}} room',
  rooms_other: '{{count}} rooms',
});
i18n.addResourceBundle('zh', 'test', { rooms_other: '{{count}} 个房间' });

test.each([
  ['en', 1, '1 room'],
  ['en', 2, '2 rooms'],
  ['zh', 1, '1 个房间'],
])('with the Intl of Hermes, %s pluralizes %i', (lng, count, expectedText) => {
  expect(i18n.t('test:rooms', { lng, count })).toBe(expectedText);
});
