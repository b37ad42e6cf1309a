import { createContext, useContext } from 'react';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export const SnackbarContext = createContext<
  ((message: SnackbarMessage) => void) | null
>(null);

export function useSnackbar(): (message: SnackbarMessage) => void {
  const showSnackbar = useContext(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useSnackbar requires a SnackbarContext provider.');
  }
  return showSnackbar;
}
