import { normalizeServerUrl } from '../domain/serverUrl';

test.each([
  ['Mortise.Example.com/', 'https://mortise.example.com'],
  [' mortise。example。com：8443 ', 'https://mortise.example.com:8443'],
  ['https://example.com/Mortise/', 'https://example.com/Mortise'],
])('"%s" is the server %s', (address, expected) => {
  expect(normalizeServerUrl(address)).toBe(expected);
});

test.each(['', 'two words', 'ftp://example.com', 'https://user@example.com'])(
  '"%s" is not an address',
  address => {
    expect(normalizeServerUrl(address)).toBeNull();
  },
);
