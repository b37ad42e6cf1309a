import { expect } from '@playwright/test';
import type { CategoryId } from '../../../src/categories/CategoryDefinition';
import type { SensorKind } from '../../../src/domain/hardware/sensors/sensorTypes';
import type { Preview } from '../support/Preview';

export async function openCategory(preview: Preview, categoryId: CategoryId) {
  await preview.openTab('Device');
  await preview.app.getByTestId(`category-${categoryId}`).click();
  await expect(preview.app.getByTestId('category-hero')).toBeVisible();
}

export async function openSensor(preview: Preview, kind: SensorKind) {
  await openCategory(preview, 'sensors');
  const title = preview.translate(`hardware:sensors.kind.${kind}`);
  await preview.app
    .getByTestId('category-item')
    .getByText(title, { exact: true })
    .click();
  await expect(preview.app.getByTestId('sensor-details')).toBeVisible();
}

export function refuseSensorListeners(preview: Preview) {
  return preview.page.evaluate(() =>
    window.sondaPreview.phone.system.setState({
      faults: { startSensorListener: 'denied' },
    }),
  );
}
