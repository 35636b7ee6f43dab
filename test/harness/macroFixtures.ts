import { test as base, expect } from './fixtures';
import { MacroScreens } from './MacroScreens';

export const test = base.extend<{ macros: MacroScreens }>({
  macros: ({ app }, provide) => provide(new MacroScreens(app)),
});

export { expect };
