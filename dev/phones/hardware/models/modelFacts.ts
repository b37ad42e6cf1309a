import type { RawGraphicsFeatures } from '../../../../src/probe/schemas/hardware/gpu';
import { createFact } from '../../responses';

const GL_ES_3_2 = 0x30002;

export const COMMON_GL_EXTENSIONS = [
  'GL_ANDROID_extension_pack_es31a',
  'GL_EXT_color_buffer_float',
  'GL_EXT_debug_marker',
  'GL_EXT_geometry_shader',
  'GL_EXT_protected_textures',
  'GL_EXT_sRGB',
  'GL_EXT_tessellation_shader',
  'GL_EXT_YUV_target',
  'GL_KHR_debug',
  'GL_KHR_texture_compression_astc_ldr',
  'GL_OES_depth24',
  'GL_OES_EGL_image_external',
  'GL_OES_texture_npot',
  'GL_OVR_multiview2',
].join(' ');

/** Formats `/proc/cpuinfo` for Arm-designed cores, one part number per core. */
export function formatCpuinfo(partNumbers: number[], features: string): string {
  const processorBlocks = partNumbers.map((partNumber, coreIndex) =>
    [
      `processor\t: ${coreIndex}`,
      `Features\t: ${features}`,
      'CPU implementer\t: 0x41',
      'CPU architecture: 8',
      `CPU part\t: 0x${partNumber.toString(16)}`,
    ].join('\n'),
  );
  return `${processorBlocks.join('\n\n')}\n\n`;
}

export function createGraphicsFeatures(
  vulkanMinorVersion: number,
): RawGraphicsFeatures {
  return {
    glEsVersion: createFact(GL_ES_3_2),
    vulkanFeatures: createFact([
      { name: 'android.hardware.vulkan.compute', version: 0 },
      { name: 'android.hardware.vulkan.level', version: 1 },
      {
        name: 'android.hardware.vulkan.version',
        version: (1 << 22) | (vulkanMinorVersion << 12),
      },
    ]),
  };
}
