import { buildMacro, buildMacroAction } from '../builders';
import { buildEditorLayout, expect, test } from './fixtures';
import type { Program } from './LinuxDesktop';

const SELECT_ALL_LAYOUT = buildEditorLayout({
  kind: 'shortcut',
  payload: { keys: 'cmd+a' },
});

function listKeyEvents(editor: Program) {
  const matches = editor
    .getOutput()
    .matchAll(/^Key(Press|Release) .*?keysym \w+, (\w+)/gms);
  return [...matches].map(
    ([, transition, keysym]) => `${transition} ${keysym}`,
  );
}

function readTypedText(editor: Program) {
  const matches = editor
    .getOutput()
    .matchAll(/XmbLookupString gives \d+ bytes: \((.*?)\)/g);
  const hexBytes = [...matches].map(([, bytes]) => bytes.replaceAll(' ', ''));
  return Buffer.from(hexBytes.join(''), 'hex').toString();
}

for (const keyboardLayout of ['us', 'fr']) {
  test(`a touch becomes real key events on the ${keyboardLayout} layout`, async ({
    app,
    desktop,
    editor,
    pairWithDesktop,
  }) => {
    await pairWithDesktop({ layouts: [SELECT_ALL_LAYOUT] });
    desktop.setKeyboardLayout(keyboardLayout);
    await app.getButton('Run').tap();

    await expect
      .poll(() => listKeyEvents(editor))
      .toEqual([
        'Press Control_L',
        'Press a',
        'Release a',
        'Release Control_L',
      ]);
  });
}

test('a focus change switches the layout', async ({
  app,
  page,
  desktop,
  pairWithDesktop,
}) => {
  await pairWithDesktop({ layouts: [SELECT_ALL_LAYOUT] });
  await expect(app.getButton('Run')).toBeVisible();

  desktop.startProgram('xmessage', ['Hello']);
  await expect(page.getByRole('heading', { name: 'Xmessage' })).toBeVisible();
  await expect(app.getButton('Run')).toBeHidden();

  desktop.changeWindow('Editor', ['windowactivate']);
  await expect(app.getButton('Run')).toBeVisible();
});

test('a macro types its text into the focused window', async ({
  app,
  editor,
  pairWithDesktop,
}) => {
  const macro = buildMacro({
    steps: [
      { type: 'text', value: 'Dear Zoë,\n' },
      { type: 'pause', ms: 100 },
      { type: 'key', value: 'tab' },
      { type: 'if', condition: { field: 'frontApp', equals: 'editor' } },
      { type: 'text', value: '[谢谢] 😀' },
      { type: 'end' },
    ],
  });
  await pairWithDesktop({
    macros: [macro],
    layouts: [buildEditorLayout(buildMacroAction(macro.id))],
  });
  await app.getButton('Run').tap();

  await expect.poll(() => readTypedText(editor)).toBe('Dear Zoë,\r\t[谢谢] 😀');
});
