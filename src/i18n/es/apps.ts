import type { apps as english } from '../en/apps';
import type { Translation } from '../Translation';

export const apps: Translation<typeof english> = {
  title: 'Aplicaciones',
  searchPlaceholder: 'Buscar nombre o paquete',
  progress: 'Leyendo detalles de las apps: {{percent}}',
  scope: {
    all: 'Todas',
    user: 'Usuario',
    system: 'Sistema',
  },
  sort: {
    name: 'Nombre',
    installedAt: 'Instalación',
    updatedAt: 'Actualización',
    size: 'Tamaño',
    reverse: 'Invertir orden',
  },
  badge: {
    admin: 'Admin',
    overlay: 'Superposición',
    hidden: 'Oculta',
    disabled: 'Desactivada',
    system: 'Sistema',
  },
  notice: {
    shortList:
      'Esta lista parece corta. Puede que Android le oculte algunas apps a Sonda.',
    vendorPermission:
      'Esta lista parece corta. El fabricante oculta las apps hasta que Sonda tenga un permiso más.',
    unverified:
      'Sonda no pudo confirmar que esta lista incluya todas las apps.',
    unreadApps_one:
      'Sonda no pudo comprobar este filtro en {{formattedCount}} app, que no aparece.',
    unreadApps_other:
      'Sonda no pudo comprobar este filtro en {{formattedCount}} apps, que no aparecen.',
    apkSizes:
      'Los tamaños solo cuentan los archivos de instalación (APK). Con acceso de uso incluyen los datos y la caché.',
    allowUsageAccess: 'Permitir acceso de uso',
  },
  noMatches: {
    title: 'Ninguna app coincide',
    message: 'Revisa lo que escribiste o busca entre todas las apps.',
    action: 'Mostrar todas las apps',
  },
  failure: {
    listTitle: 'No se pudo leer la lista de apps',
    appTitle: 'No se pudo leer esta app',
    absent: 'Este teléfono no dio ninguna información.',
    denied: 'Android rechazó la solicitud de Sonda.',
    error: 'Android respondió con un error.',
    timeout: 'Android tardó demasiado en responder.',
  },
  installer: {
    transfer: 'Restaurada por {{sourceName}}',
    file: 'Instalada desde un archivo',
    adb: 'Instalada desde una computadora (adb)',
    system: 'Venía con el teléfono',
    otherApp: 'Instalada por {{packageName}}',
    unrecorded: 'Sin instalador registrado',
  },
  detail: {
    title: 'Detalles de la app',
    openSettings: 'Ajustes de la app',
    share: 'Compartir informe',
    reportTitle: 'Informe de app de Sonda',
    removed: {
      title: 'Esta app ya no está instalada',
      message:
        'Android no encuentra {{packageName}} en este perfil. Se eliminó o pertenece a otro perfil.',
      action: 'Volver',
    },
    versionBadge: 'Versión {{version}}',
  },
  kind: {
    user: 'App de usuario',
    system: 'App del sistema',
    updatedSystem: 'App del sistema actualizada',
    unknown: 'App',
  },
  trait: {
    admin: {
      title: 'Administrador del dispositivo',
      message: 'Podría bloquear o borrar este teléfono.',
    },
    overlay: {
      title: 'Se muestra sobre otras apps',
      message: 'Puede tapar lo que muestra otra app.',
    },
    noLauncher: {
      title: 'Sin icono en el menú de apps',
      message:
        'Es normal en teclados, fondos y servicios, pero también sirve para pasar inadvertida.',
    },
    launcherDisabled: {
      title: 'Su icono está desactivado',
      message: 'Tiene un icono para el menú de apps, pero no se muestra.',
    },
    misplacedSystem: {
      title: 'App del sistema en el espacio del usuario',
      message:
        'Está marcada como parte del sistema, pero se guarda junto a tus apps.',
    },
    disabled: {
      title: 'Desactivada',
      message: 'No puede ejecutarse hasta que se active de nuevo.',
    },
  },
  section: {
    traits: 'Conviene saber',
    package: 'Paquete',
    installation: 'Instalación',
    storage: 'Almacenamiento',
    components: 'Componentes',
    signing: 'Certificado de firma',
    flags: 'Indicadores',
  },
  field: {
    packageName: 'Nombre del paquete',
    version: 'Versión',
    versionCode: 'Código de versión',
    targetSdk: 'Creada para (SDK objetivo)',
    minSdk: 'Funciona desde (SDK mínimo)',
    installer: 'Origen',
    installedAt: 'Instalada',
    updatedAt: 'Última actualización',
    sourceDir: 'Ubicación',
    uid: 'ID de usuario',
    size: 'Tamaño',
    appBytes: 'App',
    dataBytes: 'Datos',
    cacheBytes: 'Caché',
    activities: 'Pantallas (actividades)',
    services: 'Servicios',
    receivers: 'Receptores de avisos',
    providers: 'Proveedores de contenido',
    signer: 'SHA-256',
    pastSigner: 'Clave anterior (SHA-256)',
  },
  note: {
    apkSize:
      'Solo los archivos de instalación (APK). Para contar datos y caché hace falta acceso de uso.',
    claimedStore:
      'Figura como procedente de {{storeName}}, pero esa tienda no la instaló.',
    legacyGrants:
      'Esta app es anterior a Android 6, así que sus permisos figuran como concedidos aunque los hayas desactivado.',
  },
  flag: {
    admin: 'Administrador del dispositivo',
    overlay: 'Se muestra sobre otras apps',
    hidden: 'Oculta',
    enabled: 'Activada',
    system: 'Parte del sistema',
    updatedSystem: 'App del sistema actualizada',
    debuggable: 'Depurable',
    allowBackup: 'Permite copias de seguridad',
    cleartextTraffic: 'Permite tráfico sin cifrar',
    persistent: 'Siempre en ejecución',
    testOnly: 'Versión de prueba',
    externalStorage: 'En almacenamiento externo',
    largeHeap: 'Pide memoria adicional',
    stopped: 'Detenida o nunca abierta',
    suspended: 'En pausa',
  },
};
