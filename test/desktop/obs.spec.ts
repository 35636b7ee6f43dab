import { buildControl, buildLayout } from '../builders';
import { APPS } from '../harness/StandInComputer';
import { expect, test } from './fixtures';

const OBS_START_TIMEOUT = { timeout: 60_000 };

// Each OBS listens on the same port.
test.describe.configure({ mode: 'default' });

test('a scene key switches a real OBS, and the highlight follows', async ({
  app,
  desktop,
  pairWithDesktop,
}) => {
  await pairWithDesktop();
  desktop.startObs();
  await expect(app.getButton('Camera')).toHaveAttribute(
    'aria-selected',
    'true',
    OBS_START_TIMEOUT,
  );
  await app.getButton('Break').tap();

  await expect(app.getButton('Break')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getButton('Camera')).not.toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a word is clicked in the scene list of the OBS window', async ({
  app,
  desktop,
  pairWithDesktop,
}) => {
  const sceneKeys = ['Camera', 'Screen'].map((scene, col) =>
    buildControl({
      id: scene,
      type: 'sceneKey',
      col,
      label: scene,
      action: { kind: 'scene', payload: { scene } },
    }),
  );
  const clickKey = buildControl({
    row: 1,
    label: 'Click',
    action: { kind: 'clickText', payload: { text: 'screen' } },
  });
  await pairWithDesktop({
    layouts: [
      buildLayout({
        appBundleIds: [APPS.obs.bundleId],
        controls: [...sceneKeys, clickKey],
      }),
    ],
  });
  desktop.startObs();
  await expect(app.getButton('Camera')).toHaveAttribute(
    'aria-selected',
    'true',
    OBS_START_TIMEOUT,
  );
  await app.getButton('Click').tap();

  await expect(app.getButton('Screen')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
