import type { Gpu } from '../../domain/hardware/gpu';
import type { CategoryDefinition } from '../CategoryDefinition';
import { createRow } from '../rows';
import {
  createCodeValue,
  createListValue,
  createNumberValue,
  createTextValue,
} from '../values';
import { joinKnownParts } from './formatters';

export const gpuCategory: CategoryDefinition<Gpu> = {
  id: 'gpu',
  icon: 'cube',
  titleKey: 'hardware:gpu.title',
  isLive: false,
  readData: probe => probe.getGpu(),

  describeData(gpu, { t }) {
    const { vulkan } = gpu;
    const openGlName = gpu.openGlVersion && `OpenGL ES ${gpu.openGlVersion}`;
    const vulkanName = vulkan.version && `Vulkan ${vulkan.version}`;
    const vulkanText =
      vulkan.isSupported === false
        ? t('hardware:notSupported')
        : vulkan.version;
    return {
      summary: joinKnownParts(gpu.renderer, vulkanName ?? openGlName),
      hero: {
        label: t('hardware:gpu.heroLabel'),
        headline: gpu.renderer,
        badges: [openGlName, vulkanName].filter(badge => badge !== null),
      },
      sections: [
        {
          title: t('hardware:details'),
          rows: [
            createRow(
              t('hardware:gpu.renderer'),
              createTextValue(gpu.renderer),
            ),
            createRow(t('hardware:vendor'), createTextValue(gpu.vendor)),
            createRow(
              t('hardware:gpu.driver'),
              createCodeValue(gpu.driverVersion),
            ),
          ],
        },
        {
          title: 'Vulkan',
          rows: [
            createRow(
              t('hardware:gpu.vulkanVersion'),
              createTextValue(vulkanText),
            ),
            createRow(
              t('hardware:gpu.vulkanLevel'),
              createNumberValue(vulkan.hardwareLevel),
            ),
          ],
        },
        {
          title: 'OpenGL ES',
          rows: [
            createRow(
              t('hardware:gpu.openGlVersion'),
              createTextValue(gpu.openGlVersion),
            ),
            createRow(
              t('hardware:gpu.shadingLanguage'),
              createTextValue(gpu.shadingLanguageVersion),
              { keywords: 'glsl' },
            ),
            createRow(
              t('hardware:gpu.maxTextureSize'),
              createNumberValue(gpu.maxTextureSizePx, 'px'),
            ),
            createRow(
              t('hardware:gpu.extensions'),
              createListValue(gpu.extensions, 'codeList'),
            ),
          ],
        },
      ],
    };
  },
};
