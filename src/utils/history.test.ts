import { createHistory, recordEdit, redoEdit, undoEdit } from './history';

const edited = recordEdit(createHistory('a'), 'b');

test('undo restores the previous value', () => {
  expect(undoEdit(edited).present).toBe('a');
});

test('redo restores the undone value', () => {
  expect(redoEdit(undoEdit(edited)).present).toBe('b');
});

test('an edit after undo discards the undone value', () => {
  expect(redoEdit(recordEdit(undoEdit(edited), 'c')).present).toBe('c');
});

test('edits with one merge key are undone together', () => {
  const typed = recordEdit(recordEdit(edited, 'bc', 'label'), 'bcd', 'label');

  expect(undoEdit(typed).present).toBe('b');
});

test('an edit that changes nothing adds no undo step', () => {
  expect(recordEdit(edited, 'b')).toBe(edited);
});
