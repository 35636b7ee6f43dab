import { useState } from 'react';

/**
 * Mirrors `value` in local state. A sheet's portal passes new props one render late, and a
 * controlled input whose value lags behind its text moves the cursor to the end.
 */
export function useImmediateText(
  value: string,
  onChange: (text: string) => void,
): [string, (text: string) => void] {
  const [state, setState] = useState({ value, text: value });
  if (state.value !== value) {
    setState({ value, text: value });
  }
  const setText = (text: string) => {
    setState({ value, text });
    onChange(text);
  };
  return [state.text, setText];
}
