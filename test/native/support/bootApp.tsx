import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { relative } from 'node:path';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { removeNodeOnlyGlobals } from '../../support/removeNodeOnlyGlobals';

const TIME_STEP_MS = 500;
const TIME_STEP_COUNT = 3;

/** Runs `index.js` with stand-ins for the native modules only. */
export function bootApp() {
  removeNodeOnlyGlobals();
  // Without this, the random values polyfill assumes a debugger and skips its native module.
  globalThis.nativeCallSyncHook = jest.fn();
  // Libraries detect the available globals when they load, so these come after.
  const {
    installNativeModules,
    loadStockPhone,
  } = require('../../support/nativeModules');
  const { phone, source } = loadStockPhone();
  const nativeModules = installNativeModules(source);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [[appName, getRootComponent]] = registerComponent.mock.calls;
  const Root = getRootComponent();
  const { storage } = Root().props.services;
  return { appName, Root, phone, nativeModules, storage };
}

/** Each step commits the previous one's updates: a lazy screen, then its data. */
async function advanceTime() {
  for (let stepIndex = 0; stepIndex < TIME_STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

/** Renders the app on an empty store and completes onboarding. */
export async function launchFreshInstall({ Root, storage }) {
  storage.clearAll();
  render(<Root />);
  await pressText('Get started');
}

export function openTab(tabName) {
  return pressElement(screen.getByTestId(`tab-${tabName}`));
}

export async function openScreen(screenName, params?) {
  const { TabBar } = require('../../../src/routes/TabBar');
  const { navigation } = screen.UNSAFE_getByType(TabBar).props;
  act(() => navigation.navigate(screenName, params));
  await advanceTime();
}

export function listLoadedModules() {
  return Object.keys(require.cache).map(path => relative('.', path));
}
