import { i18n } from '../../../i18n';
import { createSceneAction } from '../../../utils/actions/scenes';
import { searchChoices } from './searchChoices';

function searchScenes(text: string) {
  return searchChoices(text, {
    choices: ['Camera', 'Camera 2', 'Screen'].map(scene => ({
      action: createSceneAction(scene),
      subtitle: '',
    })),
    context: { t: i18n.getFixedT('en'), macros: [], plugins: [], scenes: [] },
    parseEntry: createSceneAction,
  });
}

test('selects an exact match among several matches', () => {
  expect(searchScenes(' camera ').bestAction).toEqual(
    createSceneAction('Camera'),
  );
});

test('selects the only match', () => {
  expect(searchScenes('scr').bestAction).toEqual(createSceneAction('Screen'));
});

test('selects the typed entry when nothing matches', () => {
  expect(searchScenes('Outro ').bestAction).toEqual(createSceneAction('Outro'));
});

test('selects nothing while the text is ambiguous', () => {
  expect(searchScenes('Cam').bestAction).toBeNull();
});

test('offers the typed entry after partial matches', () => {
  expect(searchScenes('Cam').results.map(({ action }) => action)).toEqual(
    ['Camera', 'Camera 2', 'Cam'].map(createSceneAction),
  );
});
