import { i18n } from '../../i18n';
import { listMacroProblems } from '../../utils/macros/macroValidation';
import { listTemplates } from './templates';

describe('listTemplates', () => {
  test.each(listTemplates(i18n.t, []))(
    'offers $id ready to save',
    ({ steps }) => {
      expect(listMacroProblems(steps)).toEqual([]);
    },
  );

  test('goes live with a command that cannot end a running stream', () => {
    const template = listTemplates(i18n.t, []).find(
      ({ id }) => id === 'goLive',
    );

    expect(template?.steps.at(-1)).toMatchObject({
      action: { payload: { command: 'startStream' } },
    });
  });

  test("switches to the user's first scene before going live", () => {
    const template = listTemplates(i18n.t, ['Intro', 'Camera']).find(
      ({ id }) => id === 'goLive',
    );

    expect(template?.steps.at(-2)).toEqual({
      type: 'action',
      action: { kind: 'scene', payload: { scene: 'Intro' } },
    });
  });
});
