import type { network as english } from '../en/network';
import type { Translation } from '../Translation';

export const network: Translation<typeof english> = {
  title: 'Escaneo de red',
  scan: 'Escanear',
  cancelScan: 'Cancelar escaneo',
  unnamedNetwork: 'Red Wi-Fi',
  ready: 'Listo para escanear',
  noResult: 'Sin resultado',
  partial: 'Parcial',
  addressCount_one: '{{count}} dirección',
  addressCount_other: '{{count}} direcciones',
  deviceCount_one: '{{count}} dispositivo',
  deviceCount_other: '{{count}} dispositivos',
  newCount_one: '{{count}} nuevo',
  newCount_other: '{{count}} nuevos',
  goneCount_one: '{{count}} ausente',
  goneCount_other: '{{count}} ausentes',
  goneHeading: 'Ausentes desde el último escaneo',
  widerNetwork:
    'Esta red es más amplia (/{{prefixLength}}). Sonda solo escanea las 254 direcciones cercanas a este teléfono.',
  limits:
    'Los dispositivos en reposo, con cortafuegos o en una red de invitados pueden no responder. Los nombres y tipos vienen de lo que dice cada dispositivo o el router.',
  intro: {
    title: 'Mira qué hay en tu Wi-Fi',
    message:
      'Sonda pregunta a cada dirección de esta red si hay un dispositivo y cómo se llama. Tarda unos segundos y no usa internet.',
  },
  progress: {
    label: 'Progreso del escaneo',
    starting: 'Iniciando…',
    firstPass: 'Paso 1 de 3: {{completedCount}} de {{totalCount}} direcciones',
    secondPass: 'Paso 2 de 3: dispositivos en reposo',
    listening: 'Paso 3 de 3: esperando los nombres',
  },
  unavailable: {
    notConnected: {
      title: 'Conéctate a una red Wi-Fi para escanear',
      message:
        'Sonda solo escanea la red Wi-Fi en la que está este teléfono, nunca los datos móviles.',
    },
    noIpv4: {
      title: 'Sin dirección IPv4 en esta red Wi-Fi',
      message:
        'Esta red solo usa IPv6 o aún no le dio una dirección al teléfono. Sonda solo puede escanear redes IPv4.',
    },
    noSubnet: {
      title: 'No hay direcciones locales que escanear',
      message:
        'Esta red Wi-Fi le da al teléfono una sola dirección, sin una red local alrededor.',
    },
    unreadable: {
      title: 'No se pudo leer la conexión',
      message: 'Android no indicó en qué red está este teléfono.',
    },
  },
  endings: {
    cancelled: {
      title: 'Escaneo cancelado',
      message: 'Detuviste el escaneo antes de que terminara.',
    },
    backgrounded: {
      title: 'Escaneo detenido',
      message: 'El escaneo se detiene cuando sales de Sonda.',
    },
    wifiLost: {
      title: 'Se perdió el Wi-Fi',
      message: 'El teléfono salió de la red antes de terminar el escaneo.',
    },
    timedOut: {
      title: 'Se agotó el tiempo',
      message: 'El escaneo llegó a su límite de 20 segundos.',
    },
    vpnBlocked: {
      title: 'Una VPN bloquea el escaneo',
      message:
        'Sonda nunca escanea a través de una VPN. Páusala o permite que las apps la omitan y vuelve a escanear.',
    },
    accessDenied: {
      title: 'Android negó el acceso a la red',
      message:
        'Permite que Sonda use el Wi-Fi y la red local en los ajustes de la app y vuelve a escanear.',
    },
    failed: {
      title: 'El escaneo falló',
      message: 'Android informó de un error. Vuelve a escanear.',
    },
  },
  allAnswered:
    'Respondieron todas las direcciones. Un cortafuegos o el router puede estar respondiendo por dispositivos que no existen.',
  comparison: {
    none: 'No hay un escaneo completo anterior de esta red con el que comparar.',
    confirmed: 'Comparado con el escaneo del {{date}}.',
    assumed:
      'Comparado con el escaneo del {{date}}, que tenía las mismas direcciones. Puede ser otra red: sin acceso a la ubicación, Sonda no puede leer el nombre del Wi-Fi.',
  },
  filters: { all: 'Todos', new: 'Nuevos', trusted: 'De confianza' },
  noNewDevices: 'Ningún dispositivo marcado como nuevo',
  noTrustedDevices: {
    title: 'No hay dispositivos de confianza',
    message: 'Toca un dispositivo que conozcas y márcalo como de confianza.',
  },
  kinds: {
    router: 'Router',
    printer: 'Impresora',
    tv: 'Televisor',
    speaker: 'Altavoz',
    computer: 'Computadora',
    phone: 'Teléfono o tableta',
    camera: 'Cámara',
    unknown: 'Dispositivo desconocido',
  },
  badges: {
    thisPhone: 'Este teléfono',
    gateway: 'Puerta de enlace',
    new: 'Nuevo',
    gone: 'Ausente',
    trusted: 'De confianza',
  },
  fields: {
    name: 'Nombre',
    kind: 'Tipo',
    ip: 'Dirección IP',
    hostname: 'Nombre de host',
    model: 'Modelo',
    mac: 'Dirección MAC',
    services: 'Servicios',
  },
  label: {
    field: 'Etiqueta',
    tooLong: 'Usa {{maxLength}} caracteres como máximo.',
    trustedDescription: 'Reconoces este dispositivo',
    suggestion: 'Puede ser «{{label}}». Toca para confirmar.',
    suggestionReason:
      'Solo la dirección o solo el nombre coincide con un dispositivo que etiquetaste.',
    useSuggestion: 'Usar «{{label}}»',
    needsWifiName:
      'Este dispositivo no tiene nombre, así que Sonda solo lo muestra como de confianza si puede leer el nombre del Wi-Fi. Permite la ubicación y vuelve a escanear.',
    openWifi: 'Guardar y configurar',
    saveAgain:
      'Guarda otra vez para confirmar que confías en este dispositivo en esta red.',
    unverifiedTrust:
      'No se muestra como de confianza: este dispositivo no tiene nombre y Sonda no pudo confirmar la red Wi-Fi.',
  },
  unreadable: {
    notice_one: '{{count}} escaneo guardado no se puede leer y no aparece.',
    notice_other:
      '{{count}} escaneos guardados no se pueden leer y no aparecen.',
    confirm_one: '¿Eliminar {{count}} escaneo ilegible?',
    confirm_other: '¿Eliminar {{count}} escaneos ilegibles?',
    irreversible: 'No se puede deshacer. Tus otros escaneos se conservan.',
  },
  saved: {
    title: 'Escaneos guardados',
    scanTitle: 'Escaneo guardado',
    usage: '{{scanCount}} de {{maxCount}} escaneos guardados',
    deleted: 'Escaneo eliminado',
    emptyTitle: 'No hay escaneos guardados',
    emptyMessage: 'Cada escaneo se guarda aquí al terminar.',
    emptyAction: 'Ir al escaneo',
    notSaved: 'Este escaneo no está guardado.',
    save: 'Guardar escaneo',
    limitTitle: '¿Reemplazar el escaneo más antiguo?',
    limitMessage:
      'Sonda conserva {{maxCount}} escaneos. Al guardar este se elimina el del {{dates}}.',
    limitConfirm: 'Reemplazar',
  },
};
