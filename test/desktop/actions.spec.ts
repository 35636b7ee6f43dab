import { existsSync } from 'node:fs';
import { buildEditorLayout, expect, test } from './fixtures';

test('a program is launched by the name of its desktop entry', async ({
  app,
  page,
  desktop,
  pairWithDesktop,
}) => {
  desktop.writeExecutable(
    '.local/share/applications/reminder.desktop',
    '[Desktop Entry]\nType=Application\nName=Break Reminder\nExec=xmessage Stretch\n',
  );
  await pairWithDesktop({
    layouts: [
      buildEditorLayout({
        kind: 'launch',
        payload: { name: 'break reminder' },
      }),
    ],
  });
  await app.getButton('Run').tap();

  await expect(page.getByRole('heading', { name: 'Xmessage' })).toBeVisible();
});

test('an executable in the automations directory runs', async ({
  app,
  desktop,
  pairWithDesktop,
}) => {
  desktop.writeExecutable(
    'data/automations/Lights on.sh',
    '#!/bin/sh\ntouch ~/lights\n',
  );
  await pairWithDesktop({
    layouts: [
      buildEditorLayout({ kind: 'automation', payload: { name: 'Lights on' } }),
    ],
  });
  await app.getButton('Run').tap();

  await expect.poll(() => existsSync(desktop.getPath('lights'))).toBe(true);
});
