import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  tabs: {
    Dashboard: 'Panel',
    Device: 'Dispositivo',
    Apps: 'Apps',
    Security: 'Seguridad',
    Settings: 'Ajustes',
  },
  status: {
    pass: 'Correcto',
    warn: 'Aviso',
    fail: 'Fallo',
    unknown: 'Sin datos',
  },
  notAvailable: 'No disponible',
  permissionNeeded: 'Permiso necesario',
  permissionBlocked:
    'Android no volverá a preguntar. Concédelo en Permisos, en los ajustes de Sonda.',
  grantPermission: 'Conceder permiso',
  openAppSettings: 'Abrir ajustes de la app',
  openSettings: 'Abrir ajustes',
  openFailed: 'No se pudo abrir esta pantalla',
  yes: 'Sí',
  no: 'No',
  none: 'Ninguno',
  back: 'Atrás',
  cancel: 'Cancelar',
  save: 'Guardar',
  delete: 'Eliminar',
  undo: 'Deshacer',
  retry: 'Reintentar',
  share: 'Compartir',
  shareAsText: 'Compartir como texto',
  shareFailed: 'No se pudo compartir. Inténtalo de nuevo.',
  saveFailed: 'No se pudo guardar. Libera espacio e inténtalo de nuevo.',
  cacheDeletionFailed:
    'Tus datos guardados se eliminaron, pero pueden quedar copias temporales de archivos compartidos o abiertos.',
  copy: 'Copiar',
  copied: 'Copiado: {{label}}',
  copyPrompt: '¿Copiar «{{label}}»?',
  clearSearch: 'Borrar búsqueda',
  closeMenu: 'Cerrar menú',
  moreActions: 'Más acciones',
  loading: 'Cargando',
  live: 'En vivo',
  crash: {
    title: 'Algo salió mal',
    message:
      'Sonda no pudo mostrar esta pantalla. Tus datos guardados siguen intactos.',
  },
};
