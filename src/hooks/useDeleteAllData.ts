import { createContext, useContext } from 'react';

export const DeleteAllDataContext = createContext<(() => Promise<void>) | null>(
  null,
);

/** `null` unless the last deletion left cached files behind. */
export const RetryCacheDeletionContext = createContext<(() => void) | null>(
  null,
);

/** Returns the action that deletes all data. It rejects if the store remains. */
export function useDeleteAllData(): () => Promise<void> {
  const deleteAllData = useContext(DeleteAllDataContext);
  if (deleteAllData === null) {
    throw new Error(
      'useDeleteAllData requires a DeleteAllDataContext provider.',
    );
  }
  return deleteAllData;
}
