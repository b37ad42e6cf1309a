import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  language: 'Idioma',
  theme: 'Tema',
  themeModes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  accent: 'Color de acento',
  accents: {
    emerald: 'Esmeralda',
    blue: 'Azul',
    violet: 'Violeta',
    amber: 'Ámbar',
    rose: 'Rosa',
    cyan: 'Cian',
  },
  sections: {
    appearance: 'Apariencia',
    dashboard: 'Tarjetas del panel',
    live: 'Lecturas en vivo',
    data: 'Privacidad y datos',
  },
  refresh: 'Actualizar cada',
  seconds: '{{count}} s',
  cards: {
    security: 'Puntuación de seguridad',
    cpu: 'Uso de CPU',
    ram: 'RAM',
    storage: 'Almacenamiento',
    battery: 'Batería',
    sensors: 'Sensores',
    apps: 'Aplicaciones',
  },
  cardsHint:
    'Mantén pulsado un nombre y arrástralo, o usa las flechas, para cambiar el orden.',
  moveUp: 'Subir {{card}}',
  moveDown: 'Bajar {{card}}',
  showCard: 'Mostrar {{card}}',
  crashReporting: {
    title: 'Informes de errores',
    available: 'Anota los errores en un registro local. No se envía nada.',
    unavailable: 'Esta versión no registra nada.',
  },
  capture: {
    title: 'Compartir captura de diagnóstico',
    description:
      'Un archivo para que un desarrollador reproduzca un resultado erróneo',
    contents:
      'El archivo contiene lo que Android le dijo a Sonda sobre este teléfono: modelo, versión del sistema, hardware, conexiones y ajustes de seguridad. Tú eliges quién lo recibe.',
    omissions:
      'No contiene números de serie, direcciones ni cuentas, ni nombres de redes, operadores o dispositivos vinculados.',
    includeApps: 'Incluir la lista de apps',
    includeAppsDescription:
      'Todas las apps instaladas, con sus permisos, tamaño y fechas de instalación. Varias pruebas de seguridad la necesitan.',
    preparing: 'Leyendo este teléfono…',
    preparingHint: 'Si sales de esta pantalla, se cancela la captura.',
  },
  deleteAll: {
    title: 'Eliminar todos los datos guardados',
    description: 'Informes, escaneos, etiquetas y ajustes',
    question: '¿Eliminar todos los datos guardados?',
    warning:
      'Se borrarán todos los informes, escaneos de red, etiquetas, listas importadas y ajustes. No se puede deshacer.',
    confirm: 'Eliminar todo',
    failed: 'No se pudieron eliminar los datos. Inténtalo de nuevo.',
  },
  onboarding: {
    title: 'Te presentamos Sonda',
    label: 'Inspector del teléfono',
    headline: 'De qué está hecho tu teléfono y quién tiene poder sobre él',
    privacyTitle: 'Nada sale de este teléfono',
    privacyMessage:
      'Sonda funciona sin conexión, no usa cuentas y no recopila nada. Solo tú puedes compartir lo que lee.',
    usageTitle: 'Acceso de uso',
    usageMessage:
      'Opcional. Permite mostrar el tamaño completo de cada app, con sus datos.',
    usageGrant: 'Conceder acceso de uso',
    usageGranted: 'Concedido',
    start: 'Empezar',
  },
  about: {
    title: 'Acerca de Sonda',
    description: 'Versión {{version}} y licencias',
    version: 'Versión {{version}}',
    licences: 'Fuentes y bibliotecas',
  },
};
