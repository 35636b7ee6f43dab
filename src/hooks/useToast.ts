import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Passing null hides the current toast. */
type ShowToast = (toast: Toast | null) => void;

export const CurrentToastContext = createContext<Toast | null>(null);
export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a message above the current screen's bottom bar. The deck shows none. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}
