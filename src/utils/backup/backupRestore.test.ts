import {
  buildControl,
  buildLayout,
  buildMacro,
  buildMacroAction,
} from '../../../test/builders';
import type { BackupContent } from '../../types/backup';
import { planRestore } from './backupRestore';

const EMPTY: BackupContent = { layouts: [], macros: [], voiceCommands: [] };
const MACRO = buildMacro();
const EDITED_MACRO = buildMacro({ steps: [{ type: 'key', value: 'cmd+q' }] });
const LAYOUT = buildLayout({
  appBundleIds: ['com.example.one', 'com.example.two'],
  controls: [buildControl({ action: buildMacroAction(MACRO.id) })],
});
const COMMAND = {
  id: 'voice-1',
  phrase: 'Publish',
  action: buildMacroAction(MACRO.id),
};
const BACKUP: BackupContent = {
  layouts: [LAYOUT],
  macros: [MACRO],
  voiceCommands: [COMMAND],
};

function planOnDevice(device: Partial<BackupContent>) {
  return planRestore(
    BACKUP,
    { ...EMPTY, ...device },
    name => `${name} (restored)`,
  );
}

test('an empty device gets every item', () => {
  expect(planOnDevice({})).toEqual({
    ...BACKUP,
    voiceCommands: [{ ...COMMAND, id: expect.any(String) }],
  });
});

test('a device that has every item gets none', () => {
  expect(planOnDevice(BACKUP)).toEqual(EMPTY);
});

test("a deleted macro returns under its id, which the device's keys still use", () => {
  expect(planOnDevice({ ...BACKUP, macros: [] })).toEqual({
    ...EMPTY,
    macros: [MACRO],
  });
});

test('a macro that was edited since is added as a copy', () => {
  const [copy] = planOnDevice({ macros: [EDITED_MACRO] }).macros;

  expect(copy).toMatchObject({
    name: 'My macro (restored)',
    steps: MACRO.steps,
  });
  expect(copy.id).not.toBe(MACRO.id);
});

test('restored keys and phrases run the copy of an edited macro', () => {
  const { layouts, macros, voiceCommands } = planOnDevice({
    macros: [EDITED_MACRO],
  });

  expect(layouts[0].controls[0].action).toEqual(buildMacroAction(macros[0].id));
  expect(voiceCommands[0].action).toEqual(buildMacroAction(macros[0].id));
});

test('a layout that was edited since is added as a copy without apps', () => {
  const [copy] = planOnDevice({
    layouts: [{ ...LAYOUT, controls: [] }],
  }).layouts;

  expect(copy).toMatchObject({
    name: 'My layout (restored)',
    appBundleIds: [],
    controls: [{ label: 'Copy' }],
  });
  expect(copy.id).not.toBe(LAYOUT.id);
});

test("a restored layout takes no app from the device's layouts", () => {
  const deviceLayout = buildLayout({
    id: 'other',
    appBundleIds: ['com.example.ONE'],
  });

  expect(
    planOnDevice({ layouts: [deviceLayout] }).layouts[0].appBundleIds,
  ).toEqual(['com.example.two']);
});

test("a phrase that is in use keeps the device's action", () => {
  const deviceCommand = {
    id: 'other',
    phrase: ' publish',
    action: buildMacroAction('other'),
  };

  expect(
    planOnDevice({ voiceCommands: [deviceCommand] }).voiceCommands,
  ).toEqual([]);
});

test('a second restore adds no further copies', () => {
  const device = { ...BACKUP, macros: [EDITED_MACRO] };
  const added = planOnDevice(device);

  const actual = planOnDevice({
    ...device,
    layouts: [...device.layouts, ...added.layouts],
    macros: [...device.macros, ...added.macros],
  });

  expect(actual).toEqual(EMPTY);
});
