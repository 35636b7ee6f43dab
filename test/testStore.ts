import { createRuntime } from '../src/services/runtime';
import type { Services } from '../src/services/services';
import { openStore, type OpenedStore } from '../src/store/openStore';
import { ScriptedComputer } from './fakes/ScriptedComputer';
import { createTestServices } from './fakes/services';

export type TestStore = Awaited<ReturnType<typeof openTestStore>>;

const openedStores: OpenedStore[] = [];

afterEach(() =>
  openedStores.splice(0).forEach(opened => opened.stopListeners()),
);

/** Opens the real store and its listeners on in-memory services. It starts disconnected. */
export async function openTestStore(overrides: Partial<Services> = {}) {
  const { services, device } = createTestServices(overrides);
  const runtime = createRuntime(services);
  const opened = await openStore(runtime);
  openedStores.push(opened);
  return {
    ...opened,
    runtime,
    services,
    device,
    computer: new ScriptedComputer(runtime.link, opened.store),
  };
}
