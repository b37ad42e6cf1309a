import type { watchIndicatorList as english } from '../en/watchIndicatorList';
import type { Translation } from '../Translation';

export const watchIndicatorList: Translation<typeof english> = {
  addedSummary: 'Lista añadida el {{date}}',
  notAdded: 'Aún no hay lista',
  missingTitle: 'Aún no hay lista de software espía',
  missingMessage:
    'Sin la lista, Sonda no puede reconocer el software espía conocido. Sonda no descarga nada, así que la lista se añade como archivo.',
  instructionsLabel: 'Cómo obtener la lista',
  instructions:
    'Descarga el archivo original ioc.yaml de la dirección de abajo e impórtalo aquí. Si este teléfono puede estar vigilado, descárgalo en otro dispositivo y cópialo.',
  address: 'Dirección',
  import: 'Importar lista',
  imported_one: 'Se importó {{count}} entrada',
  imported_other: 'Se importaron {{count}} entradas',
  types: {
    stalkerware: 'Lista de software espía',
    watchware: 'Lista de apps de supervisión que no se ocultan',
  },
  entries: 'Entradas',
  packages: 'Nombres de paquete',
  certificates: 'Certificados',
  skipped: 'Valores omitidos',
  skippedNote:
    'Valores mal formados y claves de prueba públicas que cualquiera puede usar.',
  added: 'Añadida',
  origins: {
    imported: 'Importada de un archivo. La lista en sí puede ser más antigua.',
    bundled:
      'Venía con esta copia de Sonda. La lista en sí puede ser más antigua.',
  },
  remove: 'Quitar lista',
  removeQuestion: '¿Quitar esta lista?',
  removeWarning: 'Las apps ya no se compararán con ella.',
  credit:
    'Indicadores de software espía de Echap y colaboradores, bajo CC BY 4.0. Sonda solo conserva nombres, tipos, paquetes y certificados.',
  license: 'Licencia',
  caveat:
    'La lista solo incluye software espía ya conocido, así que la falta de coincidencias no significa que nadie vigile. También incluye algunas apps que se usan abiertamente.',
  otherFlaggedApps_one:
    '{{count}} app no está en la lista, pero conviene revisarla por otros motivos.',
  otherFlaggedApps_other:
    '{{count}} apps no están en la lista, pero conviene revisarlas por otros motivos.',
  invalidBundle: 'No se pudo leer la lista que venía con esta copia de Sonda.',
  shorterQuestion: '¿Usar una lista más corta?',
  shorterWarning:
    'Entradas en este archivo: {{fileCount}}. En la lista actual: {{activeCount}}. El archivo puede ser más antiguo o estar cortado.',
  replace: 'Reemplazar',
  rejectedTitle: 'No se importó el archivo',
  unchanged: 'No se cambió nada.',
  errors: {
    unreadable:
      'No se pudo abrir el archivo. Cópialo al teléfono y elígelo de nuevo.',
    tooLarge: 'El archivo supera {{maxSize}}, mucho más que ioc.yaml.',
    empty: 'El archivo está vacío.',
    notText: 'No es un archivo de texto. Elige el propio ioc.yaml.',
    webPage:
      'Es una página web guardada. Usa «Download raw file» en esa página.',
    notList: 'El archivo no contiene una lista de apps. Elige ioc.yaml.',
    invalidYaml:
      'La línea {{lineNumber}} no es YAML válido. Descarga el archivo de nuevo.',
    invalidEntry:
      'La entrada de la línea {{lineNumber}} no tiene el formato de ioc.yaml: necesita name y type (stalkerware o watchware), con packages y certificates como listas.',
    noIndicators:
      'El archivo no nombra ningún paquete ni certificado de Android.',
  },
};
