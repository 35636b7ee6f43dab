import type { ReactElement } from 'react';
import { render } from '@testing-library/react-native';
import AppProviders from '../src/AppProviders';
import { openTestStore, type TestStore } from './testStore';

/** Renders `element` inside the app's providers, on a new store unless one is passed. */
export async function renderInApp(
  element: ReactElement,
  testStore?: TestStore,
) {
  const app = testStore ?? (await openTestStore());
  render(
    <AppProviders runtime={app.runtime} store={app.store}>
      {element}
    </AppProviders>,
  );
  return app;
}
