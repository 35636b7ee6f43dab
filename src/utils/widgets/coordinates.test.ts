import { parseCoordinates } from './coordinates';

test.each([
  '38.72, -9.14',
  ' 38.72,-9.14 ',
  '38.72 -9.14',
  '38,72 -9,14',
  '38,72, -9,14',
  '38,72; −9,14',
  '٣٨٫٧٢، -٩٫١٤',
])('reads "%s"', text => {
  expect(parseCoordinates(text)).toEqual({ latitude: 38.72, longitude: -9.14 });
});

test.each(['', 'Paris, France', '10115', '1 2 3', 'Paris 15'])(
  '"%s" is not a pair of coordinates',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
