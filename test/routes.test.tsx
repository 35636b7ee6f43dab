import { Dimensions, StyleSheet } from 'react-native';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';
import RootNavigator from '../src/navigation/RootNavigator';
import { saveComputer } from '../src/store/computers/slice';
import { saveLayout } from '../src/store/layouts/slice';
import { saveMacro } from '../src/store/macros/slice';
import {
  setWidgetEnabled,
  setWidgetLocation,
} from '../src/store/widgets/settingsSlice';
import type { Size } from '../src/types/common';
import { CONTROL_TYPES, DECK_WIDGET_KINDS } from '../src/types/layout';
import type { RouteParameters } from '../src/types/navigation';
import { WIDGET_KINDS } from '../src/types/widget';
import {
  buildComputer,
  buildControl,
  buildLayout,
  buildMacro,
} from './builders';
import { CONTROLS, FRONT_BUNDLE_ID } from './deckLayouts';
import { buildExportSteps } from './macroSteps';
import { buildPlugin } from './pluginBuilder';
import { renderInApp } from './renderInApp';
import { openTestStore } from './testStore';
import { LISBON } from './widgetBuilders';

const PHONE_SIZE = { width: 390, height: 844 };
const TABLET_SIZE = { width: 1180, height: 820 };
const COLUMN_COUNT = 6;

const LAYOUT = buildLayout({
  appBundleIds: [FRONT_BUNDLE_ID],
  cols: COLUMN_COUNT,
  controls: [
    ...Object.values(CONTROLS),
    ...CONTROL_TYPES.map(type => buildControl({ id: type, type })),
    ...DECK_WIDGET_KINDS.map(widget =>
      buildControl({ id: widget, type: 'widget', widget }),
    ),
  ].map((control, index) => ({
    ...control,
    row: Math.floor(index / COLUMN_COUNT),
    col: index % COLUMN_COUNT,
    w: 1,
    h: 1,
  })),
});
const MACRO = buildMacro({ steps: buildExportSteps(500) });
const PLUGIN = buildPlugin();

/** The type requires an entry for every route. */
const ROUTE_PARAMETERS: RouteParameters = {
  Pairing: undefined,
  Deck: undefined,
  Screensaver: undefined,
  Library: undefined,
  LayoutEditor: { layoutId: LAYOUT.id },
  Macros: undefined,
  MacroEditor: { macroId: MACRO.id },
  Themes: undefined,
  ThemeEditor: { baseThemeId: 'graphite' },
  Backup: undefined,
  VoiceCommands: undefined,
  Widgets: undefined,
  Plugins: undefined,
  PluginDetail: { pluginId: PLUGIN.id },
  Account: undefined,
  Settings: undefined,
  About: undefined,
};

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
const consoleError = jest.spyOn(console, 'error');
beforeEach(() => consoleError.mockClear());

async function openPopulatedStore() {
  const testStore = await openTestStore();
  const { store, computer } = testStore;
  store.dispatch(saveComputer(buildComputer()));
  store.dispatch(saveLayout(LAYOUT));
  store.dispatch(saveMacro(MACRO));
  store.dispatch(setWidgetLocation(LISBON));
  WIDGET_KINDS.forEach(kind =>
    store.dispatch(setWidgetEnabled({ kind, isEnabled: true })),
  );
  // The computer has no pair token, so the store's own connection attempt ends without a socket.
  await jest.advanceTimersByTimeAsync(0);
  computer.connect();
  computer.sendMessage({
    t: 'frontApp',
    bundleId: FRONT_BUNDLE_ID,
    name: 'Stickies',
  });
  computer.sendMessage({ t: 'plugins', plugins: [PLUGIN] });
  return testStore;
}

/** Jest has no layout engine, so every view that measures itself receives `size`. */
async function emitLayoutEvents(size: Size) {
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
    persist() {},
  };
  await act(async () => {
    listHostElements().forEach(({ props }) => props.onLayout?.(event));
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function listHostElements() {
  return screen.root.findAll(({ type }) => typeof type === 'string');
}

/** A phone cannot draw such a string, but the test renderer does not report it. */
function listStringsOutsideText(
  node: ReactTestRendererNode | ReactTestRendererNode[] | null,
): string[] {
  if (Array.isArray(node)) {
    return node.flatMap(listStringsOutsideText);
  }
  if (typeof node === 'string') {
    return [node];
  }
  return node && node.type !== 'Text'
    ? listStringsOutsideText(node.children)
    : [];
}

/** Returns the navigation object of the root. */
async function renderRoute(name: string, windowSize: Size) {
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  let navigation!: ReturnType<typeof useNavigation>;
  const Root = () => {
    navigation = useNavigation();
    return <RootNavigator />;
  };
  await renderInApp(<Root />, await openPopulatedStore());
  const params = ROUTE_PARAMETERS[name as keyof RouteParameters];
  await act(async () =>
    navigation.dispatch(CommonActions.reset({ routes: [{ name, params }] })),
  );
  await emitLayoutEvents(windowSize);
  return navigation;
}

describe.each([PHONE_SIZE, TABLET_SIZE])(
  'in a window of $width x $height',
  windowSize => {
    test.each(Object.keys(ROUTE_PARAMETERS))(
      '%s renders without a console error',
      async name => {
        const navigation = await renderRoute(name, windowSize);
        expect(navigation.getState()?.routes).toMatchObject([{ name }]);
        expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
        expect(consoleError).not.toHaveBeenCalled();
      },
    );
  },
);

test('the deck has a touch target for every control except widgets', async () => {
  await renderRoute('Deck', PHONE_SIZE);
  const expectedIds = LAYOUT.controls
    .filter(({ type }) => type !== 'widget')
    .map(({ id }) => `control-${id}`);
  expect(
    screen.getAllByTestId(/^control-/).map(({ props }) => props.testID),
  ).toEqual(expectedIds);
});

test('every font size stays positive when the keyboard leaves the theme preview no height', async () => {
  await renderRoute('ThemeEditor', TABLET_SIZE);
  await emitLayoutEvents({ width: 400, height: 0 });
  const fontSizes = listHostElements().flatMap(
    ({ props }) => StyleSheet.flatten(props.style)?.fontSize ?? [],
  );
  expect(Math.min(...fontSizes)).toBeGreaterThan(0);
});
