import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Subject } from 'rxjs';
import { CrashBoundary } from '../../src/components/common/CrashBoundary';
import { DataProvider } from '../../src/providers/DataProvider';
import { SettingsProvider } from '../../src/providers/SettingsProvider';
import { createSettingsStore } from '../../src/store/settingsStore';
import { StoreScope } from '../../src/store/storeScope';
import { createTestServices } from '../support/testServices';

const renderError = new Error('Render failed');

function createServices(crashReportingOptIn) {
  const services = createTestServices({ uncaughtError$: new Subject() });
  createSettingsStore(new StoreScope(services))
    .getState()
    .updateSettings({ crashReportingOptIn });
  return services;
}

function renderInBoundary(services, Content) {
  render(
    <DataProvider services={services}>
      <SettingsProvider>
        <CrashBoundary>
          <Content />
        </CrashBoundary>
      </SettingsProvider>
    </DataProvider>,
  );
}

function FailingContent() {
  throw renderError;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a render error is recorded after the opt-in', () => {
  const services = createServices(true);
  renderInBoundary(services, FailingContent);
  expect(services.crashReporter.errors).toEqual([renderError]);
});

test('a render error is not recorded without the opt-in', () => {
  const services = createServices(false);
  renderInBoundary(services, FailingContent);
  expect(services.crashReporter.errors).toEqual([]);
});

test('an uncaught error is recorded after the opt-in', () => {
  const services = createServices(true);
  renderInBoundary(services, () => null);
  services.uncaughtError$.next(renderError);
  expect(services.crashReporter.errors).toEqual([renderError]);
});

test('Retry renders the content again', () => {
  let isFailing = true;
  renderInBoundary(createServices(false), () =>
    isFailing ? <FailingContent /> : <Text>Recovered</Text>,
  );
  isFailing = false;
  fireEvent.press(screen.getByText('Retry'));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
