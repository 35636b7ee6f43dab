import { buildMacro } from '../../../test/builders';
import { buildPauseStep } from '../../../test/macroSteps';
import { openTestStore } from '../../../test/testStore';
import { saveMacroDraft } from './draftSlice';
import { selectMacros } from './selectors';
import { saveMacro } from './slice';
import { deleteMacroWithDraft, duplicateMacro, renameMacro } from './thunks';

const MACRO = buildMacro();
const DRAFT = buildMacro({ steps: Array(201).fill(buildPauseStep(90_000)) });

async function openStoreWithDraft() {
  const app = await openTestStore();
  app.store.dispatch(saveMacro(MACRO));
  app.store.dispatch(saveMacroDraft(DRAFT));
  return app;
}

describe('the macro store', () => {
  test('restores a draft that is over the limits after a restart', async () => {
    const { services, flushChanges } = await openStoreWithDraft();
    await flushChanges();

    const { store } = await openTestStore({ storage: services.storage });

    expect(store.getState().macroDrafts).toEqual({ [MACRO.id]: DRAFT });
    expect(store.getState().macros).toEqual({ [MACRO.id]: MACRO });
  });

  test('renames a macro together with its draft', async () => {
    const { store } = await openStoreWithDraft();

    store.dispatch(renameMacro(MACRO, 'Export'));

    expect(store.getState().macros[MACRO.id]).toEqual({
      ...MACRO,
      name: 'Export',
    });
    expect(store.getState().macroDrafts[MACRO.id]).toEqual({
      ...DRAFT,
      name: 'Export',
    });
  });

  test('duplicates a macro under a new id', async () => {
    const { store } = await openStoreWithDraft();

    store.dispatch(duplicateMacro(MACRO));

    expect(selectMacros(store.getState())).toEqual([
      MACRO,
      { id: expect.any(String), name: 'My macro copy', steps: MACRO.steps },
    ]);
  });

  test('deletes a macro together with its draft', async () => {
    const { store } = await openStoreWithDraft();

    store.dispatch(deleteMacroWithDraft(MACRO));

    expect(store.getState().macros).toEqual({});
    expect(store.getState().macroDrafts).toEqual({});
  });

  test('restores a deleted macro and its draft', async () => {
    const { store } = await openStoreWithDraft();
    const restoreMacro = store.dispatch(deleteMacroWithDraft(MACRO));

    restoreMacro();

    expect(store.getState().macros).toEqual({ [MACRO.id]: MACRO });
    expect(store.getState().macroDrafts).toEqual({ [MACRO.id]: DRAFT });
  });
});
