import fc from 'fast-check';
import { formatSocketUrl, parseAddress } from './address';

test.each([
  [' 192.168.1.20 ', '192.168.1.20', 47810],
  ['192,168,1,20', '192.168.1.20', 47810],
  ['192. 168. 001. 020', '192.168.1.20', 47810],
  ['١٩٢٫١٦٨٫١٫٢٠', '192.168.1.20', 47810],
  ['Studio-Mac.local:47810', 'studio-mac.local', 47810],
  ['studio.local.', 'studio.local', 47810],
  ['ws://10.0.0.5:5000/', '10.0.0.5', 5000],
  ['fd00::1', 'fd00::1', 47810],
  ['[fd00::1]:5000', 'fd00::1', 5000],
])('accepts %j', (input, host, port) => {
  expect(parseAddress(input)).toEqual({ ok: true, address: { host, port } });
});

test.each([
  ['  ', 'empty'],
  ['192.168.1', 'invalidHost'],
  ['192.168.1.256', 'invalidHost'],
  ['studio mac', 'invalidHost'],
  ['user@studio.local', 'invalidHost'],
  ['studio.local/path', 'invalidHost'],
  ['studio.local:', 'invalidPort'],
  ['studio.local:65536', 'invalidPort'],
])('refuses %j as %s', (input, error) => {
  expect(parseAddress(input)).toEqual({ ok: false, error });
});

test("parses any address back from its socket's URL", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.ipV4(), fc.domain()),
      fc.integer({ min: 1, max: 65_535 }),
      (host, port) => {
        expect(parseAddress(formatSocketUrl({ host, port }))).toEqual({
          ok: true,
          address: { host, port },
        });
      },
    ),
  );
});

test('an accepted host cannot add credentials, a path or a query to the URL', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'ab1.:/@?#[]\\ ') }),
      input => {
        expect(parseAddress(input).address?.host ?? '').not.toMatch(
          /[/@?#\\\s]/,
        );
      },
    ),
  );
});
