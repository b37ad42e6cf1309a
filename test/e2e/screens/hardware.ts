import type { PhoneProfile } from '../../../dev/phones/profiles';
import type { CategoryId } from '../../../src/categories/CategoryDefinition';
import { openSensor, refuseSensorListeners } from '../hardware/navigation';
import { openCategory } from '../support/openCategory';
import type { ScreenEntry } from '../support/screenCatalog';

function createCategoryEntry(
  categoryId: CategoryId,
  phone: PhoneProfile = 'stock',
): ScreenEntry {
  return {
    name: `hardware-${categoryId}${phone === 'stock' ? '' : `-${phone}`}`,
    phone,
    navigate: preview => openCategory(preview, categoryId),
  };
}

export const SCREENS: ScreenEntry[] = [
  createCategoryEntry('cpu'),
  createCategoryEntry('cpu', 'silent'),
  createCategoryEntry('gpu'),
  createCategoryEntry('ram'),
  createCategoryEntry('os'),
  createCategoryEntry('storage', 'rooted'),
  createCategoryEntry('sensors'),
  createCategoryEntry('battery'),
  createCategoryEntry('display'),
  {
    name: 'hardware-sensor-live',
    async navigate(preview) {
      await openSensor(preview, 'accelerometer');
      await preview.app.getByTestId('sensor-values').waitFor();
    },
  },
  {
    name: 'hardware-sensor-permission',
    navigate: preview => openSensor(preview, 'stepCounter'),
  },
  {
    name: 'hardware-sensor-refused',
    async navigate(preview) {
      await refuseSensorListeners(preview);
      await openSensor(preview, 'light');
      await preview.getButton(preview.translate('retry')).waitFor();
    },
  },
];
