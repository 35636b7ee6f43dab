import { useState } from 'react';
import { Text } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../../test/renderInApp';
import { parseShortcut } from '../../utils/actions/shortcut';
import {
  COMPACT_PAGES,
  FULL_KEYBOARD,
  type KeyPosition,
} from './keyboardPages';
import ShortcutRecorder from './ShortcutRecorder';

const RecorderWithState = ({ initialShortcut = '' }) => {
  const [shortcut, setShortcut] = useState(initialShortcut);
  return (
    <>
      <ShortcutRecorder shortcut={shortcut} onChange={setShortcut} />
      <Text testID="shortcut">{shortcut}</Text>
    </>
  );
};

function pressButtons(...names: (string | RegExp)[]) {
  names.forEach(name => fireEvent.press(screen.getByRole('button', { name })));
}

function selectTab(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function getShortcut(): string {
  return screen.getByTestId('shortcut').props.children;
}

function collectKeyNames(pages: KeyPosition[][][]): Set<string> {
  return new Set(
    pages
      .flat(2)
      .map(({ name }) => name)
      .filter(Boolean),
  );
}

test('keeps modifiers latched while the key is replaced', async () => {
  await renderInApp(<RecorderWithState />);
  pressButtons('Command', 'A', 'Shift', 'Z');
  expect(getShortcut()).toBe('shift+cmd+z');
});

test('records modifiers alone', async () => {
  await renderInApp(<RecorderWithState initialShortcut="alt+a" />);
  pressButtons('A');
  expect(getShortcut()).toBe('alt');
});

test('records a two-stroke chord', async () => {
  await renderInApp(<RecorderWithState initialShortcut="cmd+k" />);
  pressButtons('Add a second keystroke', 'Command', 'S');
  expect(getShortcut()).toBe('cmd+k cmd+s');
});

test('drops a second stroke whose last key is deselected', async () => {
  await renderInApp(<RecorderWithState initialShortcut="cmd+k s" />);
  pressButtons(/Keystroke 2/, 'S');
  expect(getShortcut()).toBe('cmd+k');
});

test('records a media key', async () => {
  await renderInApp(<RecorderWithState />);
  selectTab('Fn');
  pressButtons('Play or pause');
  expect(getShortcut()).toBe('playpause');
});

test('records a typed character that the keyboard lacks', async () => {
  await renderInApp(<RecorderWithState initialShortcut="cmd+a" />);
  selectTab('Other');
  fireEvent.changeText(screen.getByLabelText('Any other character'), 'aÖ');
  expect(getShortcut()).toBe('cmd+ö');
});

test('offers only keys that the grammar accepts', () => {
  const names = [...collectKeyNames(Object.values(COMPACT_PAGES))];
  expect(names.filter(name => parseShortcut(name) === null)).toEqual([]);
});

test('offers the same keys on a phone and on a tablet', () => {
  expect(
    collectKeyNames([
      FULL_KEYBOARD,
      COMPACT_PAGES.function,
      COMPACT_PAGES.keypad,
    ]),
  ).toEqual(collectKeyNames(Object.values(COMPACT_PAGES)));
});
