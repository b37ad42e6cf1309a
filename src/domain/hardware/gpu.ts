import type {
  RawGraphicsFeatures,
  RawOpenGl,
} from '../../probe/schemas/hardware/gpu';
import { getValueOrNull, isKnown } from '../facts';
import { listDistinct } from './collections';
import { getVendorText, normalizeVendorText } from './factValues';

interface Vulkan {
  isSupported: boolean | null;
  version: string | null;
  hardwareLevel: number | null;
}

export interface Gpu {
  renderer: string | null;
  vendor: string | null;
  openGlVersion: string | null;
  driverVersion: string | null;
  shadingLanguageVersion: string | null;
  maxTextureSizePx: number | null;
  extensions: string[] | null;
  vulkan: Vulkan;
}

const GL_VERSION = /^OpenGL ES (\d+\.\d+)(?:\.\d+)?(.*)/;
const VERSION_NUMBER = /\d+\.\d+/;
const VULKAN_VERSION_FEATURE = 'android.hardware.vulkan.version';
const VULKAN_LEVEL_FEATURE = 'android.hardware.vulkan.level';

function decodeGlEsVersion({ glEsVersion }: RawGraphicsFeatures) {
  if (!isKnown(glEsVersion)) return null;
  return `${glEsVersion.value >>> 16}.${glEsVersion.value & 0xffff}`;
}

/** `packedVersion` has 10 bits of major, 10 of minor and 12 of patch version. */
function decodeVulkanVersion(packedVersion: number): string {
  const version = `${packedVersion >>> 22}.${(packedVersion >>> 12) & 0x3ff}`;
  const patch = packedVersion & 0xfff;
  return patch === 0 ? version : `${version}.${patch}`;
}

function createVulkan({ vulkanFeatures }: RawGraphicsFeatures): Vulkan {
  const features = getValueOrNull(vulkanFeatures);
  const findVersion = (featureName: string) =>
    features?.find(({ name }) => name === featureName)?.version ?? null;
  const packedVersion = findVersion(VULKAN_VERSION_FEATURE);
  return {
    isSupported: features && features.length > 0,
    version: packedVersion ? decodeVulkanVersion(packedVersion) : null,
    hardwareLevel: findVersion(VULKAN_LEVEL_FEATURE),
  };
}

export function createGpu(
  openGl: RawOpenGl,
  features: RawGraphicsFeatures,
): Gpu {
  const [, contextVersion, driverVersion] =
    GL_VERSION.exec(getValueOrNull(openGl.version) ?? '') ?? [];
  const [shadingLanguageVersion = null] =
    getValueOrNull(openGl.shadingLanguageVersion)?.match(VERSION_NUMBER) ?? [];
  const extensions = getValueOrNull(openGl.extensions)?.split(/\s+/);
  return {
    renderer: getVendorText(openGl.renderer),
    vendor: getVendorText(openGl.vendor),
    // Some drivers give an ES 2 context exactly version 2.0.
    openGlVersion: decodeGlEsVersion(features) ?? contextVersion ?? null,
    driverVersion: normalizeVendorText(driverVersion),
    shadingLanguageVersion,
    maxTextureSizePx: getValueOrNull(openGl.maxTextureSize),
    extensions: extensions
      ? listDistinct(extensions.map(normalizeVendorText)).sort()
      : null,
    vulkan: createVulkan(features),
  };
}
