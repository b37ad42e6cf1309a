import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { removeNodeOnlyGlobals } from '../support/removeNodeOnlyGlobals';

removeNodeOnlyGlobals();
// Libraries detect the available globals when they load, so these come after.
const nativeModules =
  require('../support/nativeModules').installNativeModules();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(1500));
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

beforeEach(async () => {
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime();
  // The store outlives each test, so only the first one sees onboarding.
  const startButton = screen.queryByText('Get started');
  if (startButton !== null) await pressElement(startButton);
});

test('the root component has the name that MainActivity requests', () => {
  expect(appName).toBe('Sonda');
});

test('the splash screen is hidden', () => {
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

test.each([
  ['Dashboard', 'Pixel 8'],
  ['Device', /Tensor G3/],
  ['Apps', /^All \d{3}$/],
  ['Settings', 'This version records nothing.'],
])('the %s tab shows %s', async (tabName, expectedText) => {
  await pressElement(screen.getByTestId(`tab-${tabName}`));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
