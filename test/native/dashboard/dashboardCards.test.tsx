import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DashboardCard } from '../../../src/components/screens/Dashboard/components/DashboardCard';
import type { DeviceProbe } from '../../../src/probe/DeviceProbe';
import { DataProvider } from '../../../src/providers/DataProvider';
import { SettingsProvider } from '../../../src/providers/SettingsProvider';
import { DASHBOARD_CARD_IDS } from '../../../src/store/settingsStore';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createTestServices } from '../../support/testServices';

const GIBIBYTE = 1024 ** 3;
const Stack = createNativeStackNavigator();

/** Returns a read whose used bytes start at 1 GiB and grow by `stepB` a call. */
function createGrowingUsage(stepB: number) {
  let callCount = 0;
  return async () => ({
    usedB: GIBIBYTE + stepB * callCount++,
    totalB: 10 * GIBIBYTE,
  });
}

async function advanceSeconds(secondCount: number) {
  await act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

async function renderCards(probeOverrides: Partial<DeviceProbe>) {
  const renderedCardIds = new Set<string>();
  const services = createTestServices({
    probe: createFakeDeviceProbe(probeOverrides),
  });
  const Cards = () =>
    DASHBOARD_CARD_IDS.map(cardId => (
      <Profiler
        key={cardId}
        id={cardId}
        onRender={id => renderedCardIds.add(id)}
      >
        <DashboardCard cardId={cardId} />
      </Profiler>
    ));
  render(
    <DataProvider services={services}>
      <SettingsProvider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Cards" component={Cards} />
          </Stack.Navigator>
        </NavigationContainer>
      </SettingsProvider>
    </DataProvider>,
  );
  await advanceSeconds(0.5);
  renderedCardIds.clear();
  return renderedCardIds;
}

test('a tick renders only the cards whose visible content changed', async () => {
  const battery = await createFakeDeviceProbe().getBattery();
  const renderedCardIds = await renderCards({
    getMemoryUsage: createGrowingUsage(GIBIBYTE),
    getInternalStorageUsage: createGrowingUsage(1),
    getBattery: async () => ({ ...battery }),
  });
  await advanceSeconds(3);
  expect([...renderedCardIds].sort()).toEqual(['cpu', 'ram']);
});

test('a read that hangs does not stall the other cards', async () => {
  await renderCards({
    getMemoryUsage: createGrowingUsage(GIBIBYTE),
    getCpuUsage: () => new Promise(() => {}),
    getBattery: () => new Promise(() => {}),
  });
  await advanceSeconds(3);
  expect(screen.getByText('4 GB')).toBeOnTheScreen();
});

test('a read that hangs is not started again', async () => {
  const getBattery = jest.fn(() => new Promise<never>(() => {}));
  await renderCards({ getBattery });
  await advanceSeconds(5);
  expect(getBattery).toHaveBeenCalledTimes(1);
});
