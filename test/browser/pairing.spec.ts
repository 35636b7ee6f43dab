import { expect, test } from '../harness/fixtures';
import { APPS } from '../harness/StandInComputer';

test('a key press reaches the computer', async ({ app, computer }) => {
  await app.launchPaired();
  await computer.setFrontApp(APPS.photoshop);
  await app.getButton('Lasso').click();
  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['l']);
});
