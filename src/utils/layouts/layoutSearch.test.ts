import fc from 'fast-check';
import { buildControl, buildLayout } from '../../../test/builders';
import {
  createSearchIndex,
  listMatchingLabels,
  searchLayouts,
} from './layoutSearch';

const ZOOM = buildLayout({
  id: 'zoom',
  name: 'Zoom',
  builtIn: true,
  appBundleIds: ['us.zoom.xos'],
});
const CALENDAR = buildLayout({
  id: 'calendar',
  name: 'Calendar',
  builtIn: true,
  appBundleIds: ['com.apple.iCal'],
});
const AGENDA = buildLayout({
  name: 'Réunions',
  appBundleIds: ['com.apple.iCal'],
  controls: [
    buildControl({ label: 'Zoom in' }),
    buildControl({ label: 'Día' }),
  ],
});
const INDEX = createSearchIndex([AGENDA], [CALENDAR, ZOOM]);

test.each([
  ['an empty query', '  ', [AGENDA, CALENDAR, ZOOM], []],
  ['a name without its accent', ' REUNIONS ', [AGENDA], []],
  ['the name of an assigned app', 'calendar', [AGENDA, CALENDAR], []],
  ['a bundle id', 'us.zoom', [ZOOM], []],
  ['a label', 'dia', [], [AGENDA]],
  ['a name and a label together', 'calendar día', [], [AGENDA]],
  ['a word that is a name and a label', 'zoom', [ZOOM], [AGENDA]],
  ['the syntax of a regular expression', '.*', [], []],
])('searches for %s', (_name, query, nameMatches, labelMatches) => {
  expect(searchLayouts(INDEX, query)).toEqual({ nameMatches, labelMatches });
});

test('finds a layout by any label, in upper case and with extra spaces', () => {
  fc.assert(
    fc.property(fc.string(), label => {
      const layout = buildLayout({ controls: [buildControl({ label })] });
      const { nameMatches, labelMatches } = searchLayouts(
        createSearchIndex([layout], []),
        ` ${label.toUpperCase()}  `,
      );
      expect([...nameMatches, ...labelMatches]).toEqual([layout]);
    }),
  );
});

test('lists the labels that match', () => {
  expect(listMatchingLabels(AGENDA, 'calendar dia')).toEqual(['Día']);
});
