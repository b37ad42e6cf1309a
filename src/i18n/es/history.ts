import type { history as english } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof english> = {
  title: 'Historial',
  listLabel: 'Informes guardados · {{reportCount}} de {{maxCount}}',
  savedReport: 'Informe guardado',
  reportActions: 'Acciones de {{name}}',
  rename: 'Renombrar',
  renameTitle: 'Cambiar el nombre',
  shareAsJson: 'Compartir como JSON',
  shareTitle: 'Informe de seguridad de Sonda: {{name}}',
  nameLabel: 'Nombre del informe',
  defaultName: 'Auditoría del {{date}}',
  saved: 'Informe guardado en el historial',
  deleted: 'Se eliminó «{{name}}»',
  reportDeleted: 'Este informe se eliminó.',
  limitWarning:
    'Sonda guarda {{maxCount}} informes. Al guardar este se elimina el más antiguo: {{droppedReports}}.',
  nameErrors: {
    empty: 'Escribe un nombre de 1 a {{maxLength}} caracteres.',
    tooLong:
      'Este nombre tiene {{nameLength}} caracteres. El límite es {{maxLength}}.',
  },
  fields: { date: 'Fecha', model: 'Teléfono', sdk: 'Nivel de API' },
  empty: {
    title: 'No hay informes guardados',
    message:
      'Haz una auditoría y guarda su informe. Con dos informes podrás ver qué cambió entre ellos.',
    action: 'Ir a la auditoría',
  },
  damaged: {
    title: 'No se pueden leer las pruebas de un informe',
    message:
      'Sus datos están dañados o son de una versión más nueva de Sonda. No afecta a tus otros informes.',
    action: 'Volver',
  },
  unreadable: {
    notice_one: '{{count}} informe guardado no se puede leer y no aparece.',
    notice_other:
      '{{count}} informes guardados no se pueden leer y no aparecen.',
    confirm_one: '¿Eliminar {{count}} informe ilegible?',
    confirm_other: '¿Eliminar {{count}} informes ilegibles?',
    irreversible: 'No se puede deshacer. Tus otros informes se conservan.',
  },
  chart: {
    title: 'Puntuación en el tiempo',
    spokenValue:
      'La puntuación pasó de {{firstScore}} el {{firstDate}} a {{lastScore}} el {{lastDate}}',
    coverageNote:
      'Las pruebas sin leer no restan puntos. Se omiten los informes que no leyeron ninguna.',
  },
  compare: {
    title: 'Cambios',
    start: 'Comparar dos informes',
    prompt: 'Elige dos informes ({{selectedCount}} de 2)',
    confirm: 'Comparar',
    earlier: 'Antes',
    later: 'Después',
    changed_one: 'Cambió {{count}} prueba',
    changed_other: 'Cambiaron {{count}} pruebas',
    added: 'Ahora en esta prueba',
    removed: 'Ya no en esta prueba',
    unchangedTitle: 'No cambió ninguna prueba',
    unchangedMessage:
      'Las nueve pruebas dan los mismos resultados y nombran las mismas apps en ambos informes.',
    coverageNote:
      'Si Sonda no pudo leer una prueba, pueden faltar sus apps y puede que un cambio no se vea.',
  },
};
