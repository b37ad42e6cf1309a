import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CacheDeletionNotice } from '../../../src/components/screens/Onboarding/components/CacheDeletionNotice';
import { useDeleteAllData } from '../../../src/hooks/useDeleteAllData';
import { DataProvider } from '../../../src/providers/DataProvider';
import { SettingsProvider } from '../../../src/providers/SettingsProvider';
import { createMemoryStore } from '../../support/memoryStore';
import { createTestServices } from '../../support/testServices';

function DeleteButton() {
  return <Text onPress={useDeleteAllData()}>Delete</Text>;
}

function pressText(text: string) {
  return act(async () => fireEvent.press(screen.getByText(text)));
}

async function deleteAllData(clearCachedFiles: () => Promise<void>) {
  const storage = createMemoryStore({ 'scan/1': '{}' });
  render(
    <DataProvider services={createTestServices({ storage, clearCachedFiles })}>
      <SettingsProvider>
        <DeleteButton />
        <CacheDeletionNotice />
      </SettingsProvider>
    </DataProvider>,
  );
  await pressText('Delete');
  return storage;
}

test.each([
  ['fails', () => Promise.reject(new Error('EIO'))],
  ['hangs', () => new Promise<void>(() => {})],
])(
  'saved data is deleted when clearing the cache %s',
  async (_name, clearCachedFiles) => {
    const storage = await deleteAllData(clearCachedFiles);

    expect(storage.getAllKeys()).toEqual([]);
  },
);

test('a failure to clear the cache offers Retry until it succeeds', async () => {
  await deleteAllData(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('EIO'))
      .mockResolvedValue(undefined),
  );

  await pressText('Retry');

  expect(screen.queryByText('Retry')).toBeNull();
});
