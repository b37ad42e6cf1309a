import type { device as english } from '../en/device';
import type { Translation } from '../Translation';

export const device: Translation<typeof english> = {
  groups: {
    phone: 'Este teléfono',
    connections: 'Conexiones',
    tools: 'Herramientas',
  },
  tools: {
    apkExplorer: 'Inspecciona un APK antes de instalarlo',
    noScan: 'Encuentra los dispositivos de tu Wi-Fi',
    lastScan: 'Último escaneo guardado: {{date}}',
  },
  readFailed: 'No se pudo leer esta categoría',
  search: {
    placeholder: 'Buscar un dato',
    emptyTitle: 'Nada coincide con «{{query}}»',
    emptyMessage: 'Prueba con una palabra más corta, como «kernel» o «DNS».',
  },
  shareAll: {
    action: 'Compartir todo',
    title: 'Compartir todas las categorías',
    message:
      'Sonda escribe los datos como texto. Tú eliges la app que lo recibe.',
    includeSensitive: 'Incluir datos que te identifican',
    sensitiveExamples:
      'Nombre de la red Wi-Fi, direcciones, operador y dispositivos Bluetooth',
  },
  report: {
    title: 'Informe del dispositivo',
    heading: 'Leído por Sonda el {{date}}',
    omitted_one: '({{count}} fila con datos identificativos omitida)',
    omitted_other: '({{count}} filas con datos identificativos omitidas)',
  },
  heroUnavailable: 'Android no le dio este dato a Sonda.',
};
