import { expect } from '@playwright/test';
import type { SensorKind } from '../../../src/domain/hardware/sensors/sensorTypes';
import { openCategory } from '../support/openCategory';
import type { Preview } from '../support/Preview';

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
