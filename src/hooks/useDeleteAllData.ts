import { createContext, useContext } from 'react';

export const DeleteAllDataContext = createContext<(() => Promise<void>) | null>(
  null,
);

/** Returns the action that clears every store and cache. It rejects on failure. */
export function useDeleteAllData(): () => Promise<void> {
  const deleteAllData = useContext(DeleteAllDataContext);
  if (deleteAllData === null) {
    throw new Error(
      'useDeleteAllData requires a DeleteAllDataContext provider.',
    );
  }
  return deleteAllData;
}
