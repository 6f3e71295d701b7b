import { isUnencrypted, parseServerAddress } from './serverAddress';

test.each([
  [' Plant.Example.com ', 'https://plant.example.com'],
  ['HTTPS://plant.example.com/', 'https://plant.example.com'],
  ['http://10.0.0.5:4600', 'http://10.0.0.5:4600'],
  ['[fd00::5]:4600', 'https://[fd00::5]:4600'],
  ['example.com/Wrenchline/', 'https://example.com/Wrenchline'],
  ['https://example.com/open/join?server=x', 'https://example.com'],
])('%j is the server %j', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});

test.each([
  '',
  'two words',
  'nora@example.com',
  'ftp://example.com',
  'https://ours.example@theirs.example',
])('%j is no server address', typed => {
  expect(parseServerAddress(typed)).toBeNull();
});

test('plain HTTP counts as unencrypted everywhere but on the phone itself', () => {
  const addresses = ['https://a.example', 'http://localhost:4600', 'http://localhost.example'];
  expect(addresses.filter(isUnencrypted)).toEqual(['http://localhost.example']);
});
