import { AccessibilityInfo } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildLayout } from '../../../test/builders';
import { renderInApp } from '../../../test/renderInApp';
import Canvas from './Canvas';
import { useLayoutEditor } from './useLayoutEditor';

const LAYOUT = buildLayout({ rows: 2, cols: 2 });

const TestCanvas = () => (
  <Canvas editor={useLayoutEditor(LAYOUT)} size={{ width: 390, height: 560 }} />
);

function performAction(actionName: string) {
  fireEvent(screen.getByLabelText(/^Copy, /), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

beforeEach(async () => {
  await renderInApp(<TestCanvas />);
});

test.each([
  ['down', 'Copy, row 2, column 1, 1 by 1'],
  ['wider', 'Copy, row 1, column 1, 2 by 1'],
])(
  'the screen reader action "%s" arranges the control and announces the result',
  (actionName, expected) => {
    performAction(actionName);
    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expected,
    );
  },
);

test('a screen reader announces a refused move', () => {
  performAction('left');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'There is no room for it there.',
  );
});

test('a screen reader selects a control by activating it', () => {
  performAction('activate');
  expect(screen.getByLabelText(/^Copy, /)).toBeSelected();
});
