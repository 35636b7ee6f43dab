import { act, renderHook } from '@testing-library/react-native';
import { useImmediateText } from './useImmediateText';

function renderAndType(...texts: string[]) {
  const hook = renderHook(
    (value: string) => useImmediateText(value, () => {}),
    { initialProps: '' },
  );
  texts.forEach(text => act(() => hook.result.current[1](text)));
  return hook;
}

describe('useImmediateText', () => {
  test('keeps the latest text when an earlier one arrives late', () => {
    const { result, rerender } = renderAndType('a', 'ab');

    rerender('a');

    expect(result.current[0]).toBe('ab');
  });

  test('follows a value that Undo restores', () => {
    const { result, rerender } = renderAndType('a', 'ab');
    rerender('ab');

    rerender('a');

    expect(result.current[0]).toBe('a');
  });
});
