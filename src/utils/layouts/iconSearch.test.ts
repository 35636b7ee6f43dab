import { buildControl, buildLayout } from '../../../test/builders';
import { searchIcons } from './iconSearch';

const LAYOUTS = [
  buildLayout({
    controls: [buildControl({ label: 'Delete', icon: 'trash-2' })],
  }),
];

test('finds an icon by the words of its name', () => {
  expect(searchIcons(' Bucket  PAINT', LAYOUTS)).toEqual(['paint-bucket']);
});

test('finds an icon by a label, after the matches by name', () => {
  expect(searchIcons('delete', LAYOUTS)).toEqual(['delete', 'trash-2']);
});
