import fc from 'fast-check';
import { getUrlHost, parseWebAddress } from './webAddress';

describe('parseWebAddress', () => {
  test.each([
    [' Example.com/Docs ', 'https://example.com/Docs'],
    ['HTTP://example.com', 'http://example.com'],
    ['localhost:3000', 'http://localhost:3000'],
    ['192.168.1.20/admin', 'http://192.168.1.20/admin'],
    ['nas.local', 'http://nas.local'],
    ['example.com/?q=two words', 'https://example.com/?q=two%20words'],
  ])('completes %j to %s', (typed, expected) => {
    expect(parseWebAddress(typed)).toBe(expected);
  });

  test.each([
    '',
    'example',
    'two words.com',
    'file:///notes.txt',
    'mailto:ana@example.com',
    'https://',
    'example.com:99999',
    'bank.example@other.example',
  ])('refuses %j', typed => {
    expect(parseWebAddress(typed)).toBeNull();
  });

  test('leaves a complete URL unchanged', () => {
    fc.assert(
      fc.property(
        fc.webUrl({ withQueryParameters: true, withFragments: true }),
        url => {
          expect(parseWebAddress(url)).toBe(url);
        },
      ),
    );
  });
});

describe('getUrlHost', () => {
  test.each([
    'https://rates.example/v1/secret',
    'https://rates.example?key=secret',
    'https://ana:secret@rates.example/',
  ])('omits the secret of %s', url => {
    expect(getUrlHost(url)).toBe('rates.example');
  });
});
