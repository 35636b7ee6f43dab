import { useState } from 'react';

/**
 * Returns the latest typed text until `value` has caught up with it. SheetProvider passes new
 * props one render late, and a controlled input whose value lags loses characters and its cursor position.
 */
export function useImmediateText(
  value: string,
  onChange: (text: string) => void,
): [string, (text: string) => void] {
  const [previousValue, setPreviousValue] = useState(value);
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  if (value !== previousValue) {
    // A value that was not typed comes from elsewhere, such as Undo, and replaces the text.
    const index = pendingTexts.indexOf(value);
    setPendingTexts(index === -1 ? [] : pendingTexts.slice(index + 1));
    setPreviousValue(value);
  }

  const setText = (text: string) => {
    setPendingTexts(texts => [...texts, text]);
    onChange(text);
  };
  return [pendingTexts.at(-1) ?? value, setText];
}
