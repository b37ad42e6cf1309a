import { ONEPLUS_9_PRO } from '../../../dev/phones/hardware/models/onePlus9Pro';
import { PIXEL_8 } from '../../../dev/phones/hardware/models/pixel8';
import { createFact, respondWithValue } from '../../../dev/phones/responses';
import { createDisplay } from '../../../src/domain/hardware/display';
import { createGpu } from '../../../src/domain/hardware/gpu';
import { createTestPhone } from './testPhone';

describe('GPU', () => {
  const { openGl, graphicsFeatures } = PIXEL_8;

  test('separates the API versions from the driver’s', () => {
    expect(createGpu(openGl, graphicsFeatures)).toMatchObject({
      openGlVersion: '3.2',
      shadingLanguageVersion: '3.20',
      driverVersion: 'v1.r51p0-00eac0',
    });
  });

  test.each([
    [0x400003, '1.0.3'],
    [0x403000, '1.3'],
  ])('decodes the Vulkan version %d as %s', (version, expectedVersion) => {
    const vulkanFeatures = createFact([
      { name: 'android.hardware.vulkan.version', version },
    ]);

    expect(
      createGpu(openGl, { ...graphicsFeatures, vulkanFeatures }).vulkan.version,
    ).toBe(expectedVersion);
  });

  test.each([
    [[], false],
    [null, null],
  ])(
    'Vulkan support with the feature list %j is %j',
    (features, expectedSupport) => {
      const gpu = createGpu(openGl, {
        ...graphicsFeatures,
        vulkanFeatures: createFact(features),
      });

      expect(gpu.vulkan.isSupported).toBe(expectedSupport);
    },
  );

  test('keeps the API versions when no OpenGL context can be created', async () => {
    const { phone, probe } = createTestPhone();
    phone.system.setState({ faults: { readOpenGl: 'throw' } });

    expect(await probe.getGpu()).toMatchObject({
      renderer: null,
      openGlVersion: '3.2',
      vulkan: { version: '1.3' },
    });
  });
});

describe('display', () => {
  test('calculates the diagonal from the physical density', () => {
    expect(
      createDisplay(PIXEL_8.display).physicalSize?.diagonalInches,
    ).toBeCloseTo(6.13);
  });

  test('gives no size for a placeholder density', () => {
    const display = createDisplay({
      ...PIXEL_8.display,
      xDpi: createFact(160),
      yDpi: createFact(160),
    });

    expect(display.physicalSize).toBeNull();
  });

  test.each([
    ['portrait', { widthPx: 720, heightPx: 1600 }],
    ['landscape', { widthPx: 1600, heightPx: 720 }],
  ])('the layout size follows a resolution override in %s', (_, size) => {
    const display = createDisplay({
      ...PIXEL_8.display,
      logicalSize: createFact(size),
      densityDpi: createFact(320),
    });

    expect(display.sizeDp).toEqual({ width: 360, height: 800 });
  });

  test('gives no physical size under a resolution override', () => {
    const display = createDisplay({
      ...PIXEL_8.display,
      logicalSize: createFact({ widthPx: 720, heightPx: 1600 }),
    });

    expect(display.physicalSize).toBeNull();
  });

  test('keeps the physical size in landscape', () => {
    const display = createDisplay({
      ...PIXEL_8.display,
      logicalSize: createFact({ widthPx: 2400, heightPx: 1080 }),
    });

    expect(display.physicalSize?.diagonalInches).toBeCloseTo(6.13);
  });

  test('lists each refresh rate once, rounded', () => {
    expect(
      createDisplay(ONEPLUS_9_PRO.display).supportedRefreshRatesHz,
    ).toEqual([60, 120]);
  });

  test('gives no HDR luminance without an HDR format', () => {
    const display = createDisplay({
      ...PIXEL_8.display,
      hdrTypes: createFact([-1]),
    });

    expect(display).toMatchObject({ hdrFormats: [], hdrLuminanceNits: null });
  });

  test('reads a timeout of Integer.MAX_VALUE as never', () => {
    const display = createDisplay({
      ...PIXEL_8.display,
      screenTimeoutMs: createFact(2 ** 31 - 1),
    });

    expect(display.screenTimeoutMs).toBe('never');
  });

  test('an invalid field does not affect the others', async () => {
    const { source, probe } = createTestPhone();
    source.readDisplay = () =>
      respondWithValue({ ...PIXEL_8.display, densityDpi: createFact('high') });

    expect(await probe.getDisplay()).toMatchObject({
      dpi: null,
      refreshHz: 120,
    });
  });
});
