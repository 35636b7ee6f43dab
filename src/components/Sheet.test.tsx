import { useState } from 'react';
import { BackHandler } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../test/renderInApp';
import { useSheetStack } from '../hooks/useSheetStack';
import Button from './Button';
import Sheet from './Sheet';

// Metro bundles the library's source. In its CommonJS build, worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });

/** The upper sheet precedes the lower one in the tree, so its effects run first. */
const StackedSheets = () => {
  const [openCount, setOpenCount] = useState(0);
  const { dismissSheets } = useSheetStack();
  return (
    <>
      <Button label="Open lower" onPress={() => setOpenCount(1)} />
      <Sheet
        isOpen={openCount > 1}
        title="Upper"
        onClose={() => setOpenCount(1)}
      />
      <Sheet
        isOpen={openCount > 0}
        title="Lower"
        onClose={() => setOpenCount(0)}
      >
        <Button label="Open upper" onPress={() => setOpenCount(2)} />
        <Button label="Dismiss all" onPress={dismissSheets} />
      </Sheet>
    </>
  );
};

async function pressButton(label: string) {
  fireEvent.press(screen.getByText(label));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

/** Calls the latest listener first, until one handles the event, as Android does. */
function pressBack() {
  act(() => {
    [...backListeners]
      .reverse()
      .some(listener => listener({ type: 'hardwareBackPress', timeStamp: 0 }));
  });
}

beforeEach(async () => {
  await renderInApp(<StackedSheets />);
  await pressButton('Open lower');
});

test('a sheet hides the screen from screen readers', () => {
  expect(screen.queryByText('Open lower')).toBeNull();
});

test('a sheet hides the sheet below it from screen readers', async () => {
  await pressButton('Open upper');
  expect(screen.getByRole('heading')).toHaveTextContent('Upper');
});

test('Back closes only the top sheet', async () => {
  await pressButton('Open upper');
  pressBack();
  expect(screen.getByText('Lower')).toBeOnTheScreen();
  expect(screen.queryByText('Open lower')).toBeNull();
});

test('closing the last sheet returns the screen to screen readers', () => {
  pressBack();
  expect(screen.getByText('Open lower')).toBeOnTheScreen();
});

test('a sheet that is closed before it has slid in is removed', async () => {
  pressBack();
  await finishAnimations();
  expect(
    screen.queryByText('Lower', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a sheet that is opened again while it exits stays open', async () => {
  pressBack();
  await pressButton('Open lower');
  await finishAnimations();
  expect(screen.getByText('Lower', { includeHiddenElements: true })).toBe(
    screen.getByRole('heading'),
  );
});

test('a tap on the backdrop closes only the top sheet', async () => {
  await pressButton('Open upper');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getByRole('heading')).toHaveTextContent('Lower');
});

test('a sheet opens again after dismissSheets', async () => {
  await pressButton('Dismiss all');
  await finishAnimations();
  await pressButton('Open lower');
  expect(screen.getByRole('heading')).toHaveTextContent('Lower');
});

test("a sheet's handle and background are not announced as sliders", () => {
  expect(screen.queryAllByRole('adjustable')).toHaveLength(0);
});
