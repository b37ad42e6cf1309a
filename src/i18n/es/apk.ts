import type { apk as english } from '../en/apk';
import type { Translation } from '../Translation';
import { apkFindings } from './apkFindings';

export const apk: Translation<typeof english> = {
  unnamedFile: 'Archivo sin nombre',
  explorer: {
    title: 'Explorador de archivos',
    pickFiles: 'Elegir archivos',
    pickDirectory: 'Elegir carpeta',
    pickFailed: 'No se pudo abrir el selector de archivos',
    introLabel: 'Archivos APK',
    introHeadline: 'Conoce un archivo antes de instalarlo',
    introCaption:
      'Mira qué es, quién lo firmó y qué cambiaría en este teléfono.',
    downloadHint:
      'Android no deja que las apps elijan la carpeta Descargas. Usa «Elegir archivos» para abrir los que contiene.',
    search: 'Buscar por nombre',
    fileCount_one: '{{total}} archivo',
    fileCount_other: '{{total}} archivos',
    listing: 'Buscando en la carpeta…',
    cancelled: 'Se detuvo antes de terminar. Puede haber más.',
    skipped_one: 'No se pudo leer {{total}} carpeta.',
    skipped_other: 'No se pudieron leer {{total}} carpetas.',
    bundleSummary_one: 'Conjunto de {{total}} APK',
    bundleSummary_other: 'Conjunto de {{total}} APK',
    emptyTitle: 'No se encontraron archivos APK',
    emptyMessage:
      'Sonda busca nombres que terminen en .apk, .apks, .xapk o .apkm. Usa «Elegir archivos» para abrir cualquier otro.',
    failedTitle: 'No se pudo leer esta carpeta',
    failedMessage:
      'Android no mostró sus archivos. Reintenta o vuelve a elegir la carpeta.',
  },
  noMatches: {
    title: 'Sin resultados',
    message: 'Revisa lo que escribiste o borra la búsqueda.',
  },
  invalid: {
    title: 'No es un APK válido',
    empty: 'El archivo está vacío. Descárgalo de nuevo.',
    notZip:
      'Es otro tipo de archivo: todo APK es un archivo zip, y este no lo es.',
    truncated:
      'El archivo está incompleto, como cuando se interrumpe una descarga. Descárgalo de nuevo.',
    damagedZip: 'El archivo está dañado. Descárgalo de nuevo.',
    duplicateEntry:
      'Contiene dos archivos con el mismo nombre, y Android no lo admite.',
    noManifest:
      'Es un archivo zip, pero no contiene ninguna app: falta AndroidManifest.xml.',
    damagedManifest:
      'La parte que describe la app, AndroidManifest.xml, está dañada.',
    appBundle:
      'Es un Android App Bundle (.aab), con el que una tienda genera los APK. Los teléfonos no pueden instalarlo.',
    severalApps:
      'El archivo contiene varias apps distintas. Extráelo y elige cada APK.',
    noBaseApk:
      'El conjunto contiene partes de una app, pero Sonda no encontró el APK base.',
    sizeLimit:
      'Una de sus partes es mucho más grande que en cualquier app real, así que Sonda dejó de leer.',
    countLimit:
      'Enumera muchos más elementos que cualquier app real, así que Sonda dejó de leer.',
    nestingLimit:
      'Su contenido tiene más niveles que el de cualquier app real, así que Sonda dejó de leer.',
  },
  unreadable: {
    title: 'No se pudo leer este archivo',
    absent: 'El archivo ya no está. Quizá se movió o se eliminó.',
    denied: 'Android no dejó que Sonda lo abriera. Vuelve a elegir el archivo.',
    error: 'Android dio un error al leerlo. El archivo puede estar intacto.',
    timeout:
      'Tardó demasiado en abrirse. Si está en la nube, descárgalo primero.',
    noSpace:
      'No hay espacio suficiente para extraerlo. Libera espacio y reintenta.',
    sizeExceeded: 'Es demasiado grande para extraerlo.',
    cancelled: 'Se canceló la lectura.',
  },
  detail: {
    title: 'Archivo APK',
    unpackingTitle: 'Extrayendo…',
    unpackingMessage:
      'Sonda necesita una copia temporal para leer este archivo y la elimina después.',
  },
  impact: {
    label: 'Qué pasaría al instalarlo',
    versionChange: {
      newApp: 'App nueva',
      update: 'Actualización',
      sameVersion: 'Misma versión',
      downgrade: 'Versión anterior',
      unknown: 'No se pudo comparar',
    },
    caption: {
      newApp: 'Esta app no está instalada en este perfil.',
      update: 'De {{installedVersion}} a {{fileVersion}}',
      sameVersion: 'La versión {{installedVersion}} ya está instalada.',
      downgrade: 'De {{installedVersion}} volvería a {{fileVersion}}',
      unknown:
        'Android no indicó si esta app está instalada ni en qué versión.',
    },
    refused: 'Instalación poco probable',
    refusedCaption:
      'Es probable que Android rechace este archivo, como se explica abajo.',
    addedCount_one: '{{total}} permiso más',
    addedCount_other: '{{total}} permisos más',
    removedCount_one: '{{total}} permiso menos',
    removedCount_other: '{{total}} permisos menos',
    samePermissions: 'Mismos permisos',
    added: 'Permisos añadidos',
    removed: 'Permisos retirados',
  },
  findings: apkFindings,
  install: {
    action: 'Instalar',
    question: '¿Pasar este archivo al instalador?',
    message:
      'Se abrirá el instalador de Android, que volverá a preguntarte antes de instalar nada.',
    consentNeeded:
      'Android te pedirá primero que permitas instalar desde Sonda.',
    confirm: 'Abrir instalador',
    fileChanged: 'El archivo cambió desde que Sonda lo leyó. Ábrelo de nuevo.',
    noSpace: 'No hay espacio suficiente para preparar este archivo.',
  },
  signature: {
    title: 'Firma',
    check: 'Comprobación de Android',
    status: {
      pending: 'Comprobando…',
      verified: 'Verificada',
      notChecked: 'Sin comprobar',
      failed: 'No es válida',
    },
    explanation: {
      pending:
        'Hasta que Android lo compruebe, el archivo solo declara su firmante.',
      verified:
        'Android confirmó que esta clave firmó la app. Eso no indica quién tiene la clave.',
      notChecked:
        'Android no ha comprobado este archivo, así que solo declara su firmante.',
      failed:
        'Android rechaza la firma, así que el firmante es solo una declaración.',
    },
    unsigned:
      'Este archivo no está firmado, así que nada indica quién lo hizo.',
    unreadable:
      'El archivo tiene una firma, pero Sonda no pudo leer en ella un firmante para este teléfono.',
    signer: 'Firmante',
    claimedSigner: 'Firmante declarado',
    signerNote:
      'Cualquiera puede escribir aquí cualquier nombre. Solo la huella identifica la clave.',
    sha256: 'SHA-256 del certificado',
    validFrom: 'Válido desde',
    validUntil: 'Válido hasta',
    earlierKey: 'Clave anterior',
    schemes: 'Esquemas de firma',
    compare: 'Comparar con una huella SHA-256',
    match: {
      empty: 'Pega la huella que publica el desarrollador.',
      invalid: 'Una huella SHA-256 tiene 64 caracteres, 0–9 y A–F.',
      signer: 'Coincide con el firmante',
      claimedSigner: 'Coincide con el firmante declarado',
      earlierKey: 'Coincide con una clave anterior que indica el archivo',
      none: 'No coincide',
    },
  },
  roles: {
    title: 'Si lo permites, puede ser',
    deviceAdmin: 'Administrador del dispositivo',
    accessibilityService: 'Servicio de accesibilidad',
    notificationListener: 'Lector de notificaciones',
    risk: {
      deviceAdmin: 'Podría bloquear o borrar este teléfono.',
      accessibilityService: 'Podría leer la pantalla y tocar por ti.',
      notificationListener: 'Podría leer tus notificaciones.',
    },
  },
  components: {
    title: 'Componentes',
    activity: 'Actividades',
    service: 'Servicios',
    receiver: 'Receptores',
    provider: 'Proveedores',
    exportedCount: 'Exporta {{exported}} de {{total}}',
    exported: 'Exportado',
    exportUnknown: 'Quizá exportado',
    requires: 'Requiere {{permission}}',
  },
  fields: {
    title: 'Detalles',
    packageName: 'Paquete',
    versionName: 'Versión',
    versionCode: 'Código de versión',
    minSdk: 'SDK mínimo',
    targetSdk: 'SDK de destino',
    notDeclared: 'No declarado',
    splitName: 'APK dividido',
    abis: 'Código nativo',
    debuggable: 'Depurable',
    cleartext: 'Permite tráfico sin cifrar',
    cleartextConfigured: 'Según las reglas de la app',
    fileName: 'Archivo',
    fileSize: 'Tamaño',
  },
  bundle: {
    title: 'Conjunto',
    notice:
      'Es un conjunto de varios APK, y Sonda muestra su APK base; los demás pueden añadir componentes. Sonda no instala conjuntos ni pide comprobar sus firmas.',
    base: 'APK base',
    splitCount_one: '{{total}} APK dividido',
    splitCount_other: '{{total}} APK divididos',
  },
  run: {
    title: 'Ejecución personalizada',
    description: 'Abre la pantalla que elijas de una app instalada',
    searchApps: 'Buscar nombre o paquete',
    searchActivities: 'Buscar pantallas',
    chooseApp: 'Elige una app',
    chooseActivity: 'Elige una pantalla',
    appsFailedTitle: 'No se pudieron leer las apps',
    appsFailedMessage: 'Android no mostró las apps instaladas.',
    activitiesFailedTitle: 'No se pudieron leer las pantallas de esta app',
    activitiesFailedMessage:
      'Android no las mostró. Puede que la app se haya desinstalado.',
    noActivitiesTitle: 'No hay pantallas que abrir',
    noActivitiesMessage:
      'Esta app no exporta ninguna actividad que Sonda pueda abrir. Vuelve atrás para elegir otra.',
    question: '¿Abrir esta pantalla?',
    message: 'Se abre en su propia app y puede actuar en cuanto se abra.',
    confirm: 'Abrir',
  },
};
