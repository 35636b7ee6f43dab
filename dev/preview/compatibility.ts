import { BackHandler, TextInput } from 'react-native';
import './fontScale';
import './measureLayout';
import './textAlign';
import './touchClicks';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// A browser has no hardware Back, and react-native-web logs an error for each listener.
Object.assign(BackHandler, { addEventListener: () => ({ remove() {} }) });

// A browser scrolls even a clipped view to reveal a focused field, which displaces an opening sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof HTMLDivElement &&
      getComputedStyle(target).overflow === 'hidden' &&
      // A list with drag handles scrolls itself during a drag.
      !target.querySelector('[data-testid="drag-handle"]')
    ) {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
