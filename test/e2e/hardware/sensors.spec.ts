import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import { openSensor, refuseSensorListeners } from './navigation';

function expectListenerCount(preview: Preview, listenerCount: number) {
  return expect(preview.panel).toContainText(
    `Sensor listeners held: ${listenerCount}`,
  );
}

test('the chart gives each axis with its unit', async ({ preview }) => {
  await preview.open();

  await openSensor(preview, 'accelerometer');

  await expect(preview.app.getByTestId('sensor-chart')).toHaveAccessibleName(
    /^X: [-\d.]+ m\/s²; Y: [-\d.]+ m\/s²; Z: [-\d.]+ m\/s²$/,
  );
});

test('leaving the screen releases the listener', async ({ preview }) => {
  await preview.open();
  await openSensor(preview, 'gyroscope');
  await expectListenerCount(preview, 1);

  await preview.goBack();

  await expectListenerCount(preview, 0);
});

test('the listener is held only in the foreground', async ({ preview }) => {
  await preview.open();
  await openSensor(preview, 'gyroscope');
  await expectListenerCount(preview, 1);
  const foregroundCheckbox = preview.panel.getByLabel(
    'Sonda is in the foreground',
  );

  await foregroundCheckbox.uncheck();
  await expectListenerCount(preview, 0);
  await foregroundCheckbox.check();
  await expectListenerCount(preview, 1);

  expect(await preview.readCallCounts()).toMatchObject({
    startSensorListener: 2,
    stopSensorListener: 1,
  });
});

test('a step sensor starts once its permission is granted', async ({
  preview,
}) => {
  await preview.open();
  await openSensor(preview, 'stepCounter');

  await preview.getButton('Grant permission').click();

  await expect(preview.app.getByTestId('sensor-values')).toContainText(
    /Steps\s*18,\d{3}/,
  );
});

test('Retry starts a sensor that Android had refused', async ({
  preview,
  page,
}) => {
  await preview.open();
  await refuseSensorListeners(preview);
  await openSensor(preview, 'light');
  await expect(preview.getText('Could not read this sensor')).toBeVisible();
  await page.evaluate(() =>
    window.sondaPreview.phone.system.setState({ faults: {} }),
  );

  await preview.getButton('Retry').click();

  await expect(preview.app.getByTestId('sensor-values')).toContainText('lx');
});
