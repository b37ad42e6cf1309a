import type { watch as english } from '../en/watch';
import type { Translation } from '../Translation';
import { watchIndicatorList } from './watchIndicatorList';
import { watchPowers } from './watchPowers';

export const watch: Translation<typeof english> = {
  title: 'Quién puede vigilar',
  description: 'Apps que pueden ver tu pantalla, mensajes o ubicación',
  reading: 'Leyendo las apps de nuevo…',
  hero: {
    label: 'Ahora mismo',
    caption_one: 'Sonda revisó {{count}} app de este perfil',
    caption_other: 'Sonda revisó {{appCount}} apps de este perfil',
  },
  unread: {
    title: 'No se pudieron leer las apps',
    message:
      '{{cause}}. Sonda no puede decir quién puede vigilar. Cada tarjeta sigue llevando a su página en los ajustes de Android.',
    partial:
      'Android no le dio todos los datos a Sonda, así que aquí puede faltar alguna app. Compara con la página de los ajustes de Android.',
  },
  powersLabel: 'Apps que pueden',
  tile: {
    flagged: '{{flaggedCount}} por revisar',
    typingNote: 'También las que leen la pantalla',
    systemApps_one: '{{count}} es del sistema',
    systemApps_other: '{{count}} son del sistema',
    incomplete: 'Pueden faltar apps',
  },
  powers: watchPowers,
  grants: {
    accessibility: 'Servicio de accesibilidad',
    assistant: 'Asistente predeterminado',
    notificationListener: 'Acceso a notificaciones',
    keyboard: 'Teclado activado',
    defaultSms: 'App de SMS predeterminada',
    defaultDialer: 'App de teléfono predeterminada',
    sms: 'Permiso de SMS',
    callLog: 'Permiso de registro de llamadas',
    backgroundLocation: 'Permiso de ubicación, todo el tiempo',
    microphone: 'Permiso de micrófono',
    camera: 'Permiso de cámara',
    allFiles: 'Acceso a todos los archivos',
    legacyStorage: 'Permiso de almacenamiento',
    installApps: 'Instalar apps desconocidas',
    usageAccess: 'Acceso de uso',
  },
  holders: {
    userApps: 'Apps instaladas',
    systemApps: 'Parte del sistema',
    unlisted: 'Android las nombra, pero no están en la lista de apps',
    emptyTitle: 'Ninguna app tiene este acceso',
    emptyMessage: 'Sonda lo lee de nuevo cada vez que vuelves.',
  },
  flagged: {
    label: 'Conviene revisar',
    severity: { fail: 'Revisa esto primero', warn: 'Conviene revisar' },
    powersLabel: 'Puede',
    review: 'Revisar su acceso',
    caveat:
      'Estas señales no son una prueba. Si tú instalaste esta app y sabes por qué necesita este acceso, quizá no haya nada que hacer. Android también registra como archivos algunas instalaciones de F-Droid y tiendas similares.',
  },
  reasons: {
    fromFile: 'Se instaló desde un archivo',
    unknownSource: 'No la instaló una tienda que Sonda conozca',
    noIcon: 'No tiene icono',
    imitatesSystem: 'Por su nombre parece del sistema, pero no lo es',
    severalPowers: 'Reúne varios poderes sensibles',
  },
  match: {
    both: 'Coincidencia fuerte: su certificado de firma y su nombre de paquete figuran como {{families}}.',
    certificate:
      'Coincidencia fuerte: su certificado de firma figura como {{families}}.',
    name: 'Posible coincidencia: solo su nombre de paquete figura como {{families}}. Una app sin relación puede tener el mismo nombre.',
    stalkerware: 'La lista lo clasifica como software espía.',
    watchware:
      'La lista lo clasifica como una app de supervisión que no se oculta.',
  },
  removal: {
    title: 'Antes de cambiar nada',
    message:
      'Quitar una app o desactivar su acceso puede alertar a quien la instaló y destruir pruebas. Si eso puede ponerte en riesgo, habla antes, desde otro dispositivo, con un servicio de ayuda a víctimas de violencia o con alguien de confianza.',
  },
  access: {
    title: 'Acceso de la app',
    installedOn: 'Instalada el {{date}}',
    grantsLabel: 'Qué puede hacer ahora',
    grantsHint: 'Cada fila abre su página en los ajustes de Android.',
    none: 'No tiene ninguno de los poderes que Sonda busca.',
    incomplete: 'No se pudo leer parte de su acceso, así que puede tener más.',
    admin: 'Es una app de administración',
    adminDescription: 'No se puede desinstalar mientras lo sea',
    details: 'Detalles de la app',
    detailsDescription: 'Origen, firma y todos los permisos',
    removedTitle: 'Esta app no está instalada',
    removedMessage:
      'Si te estaba vigilando, cambia tus contraseñas desde otro dispositivo.',
    unreadTitle: 'No se pudo leer esta app',
  },
  limits: {
    label: 'Lo que Sonda no puede ver',
    accounts: {
      title: 'Cuentas compartidas',
      advice:
        'Quien sepa tu contraseña de Google o del correo puede ver tus mensajes, fotos y copias de seguridad. Revisa los dispositivos con sesión abierta en cada cuenta.',
    },
    locationSharing: {
      title: 'Ubicación compartida',
      advice:
        'Los mapas, las apps familiares y los localizadores pueden compartir dónde estás. Revísalo dentro de cada app.',
    },
    linkedDevices: {
      title: 'Chats en otros dispositivos',
      advice:
        'WhatsApp, Signal y Telegram pueden estar abiertos en el dispositivo de otra persona. Busca «Dispositivos vinculados» o «Dispositivos» en cada uno.',
    },
    profiles: {
      title: 'Otros perfiles',
      advice:
        'Sonda no ve las apps de un perfil de trabajo, un espacio privado, una carpeta segura u otro usuario.',
    },
  },
  list: watchIndicatorList,
  openList: 'Abrir la lista',
  apk: {
    title: 'Búsqueda de software espía',
    noList:
      'No se ha añadido ninguna lista, así que este archivo no se comparó.',
    noMatch:
      'Su nombre de paquete y su firma no están en la lista, que solo incluye software espía conocido.',
    noSigner:
      'Su nombre de paquete no está en la lista. No se leyó ninguna firma, así que no se comparó.',
  },
  findingsLabel: 'Más allá de la puntuación',
  findingsNote: 'Estos hallazgos no cambian la puntuación.',
  toolsLabel: 'Mira más a fondo',
  tagsDescription: 'AirTags y similares cerca de ti',
  listIsNewer:
    'Se añadió una lista de software espía después de esta auditoría. Repite la auditoría para usarla.',
  findings: {
    watchers: {
      title: 'Señales de vigilancia',
      explanation:
        'Sonda busca apps que pueden vigilarte y que además vienen de un archivo, se ocultan, se hacen pasar por el sistema o reúnen varios poderes.',
      advice:
        'Abre «Quién puede vigilar» para ver el acceso de cada app antes de cambiar nada.',
    },
    stalkerware: {
      title: 'Software espía conocido',
      explanation:
        'Sonda compara el nombre de paquete y el certificado de firma de cada app con la lista pública de Echap. El software espía nuevo no figura en ella.',
      advice:
        'Abre la lista para importar una copia reciente y ver si hay coincidencias.',
    },
    screenLock: {
      title: 'Bloqueo de pantalla',
      explanation:
        'La mayoría de las apps de vigilancia las instala alguien que tiene el teléfono desbloqueado unos minutos.',
      advice:
        'Usa un PIN o una contraseña que nadie más sepa, y revisa qué huellas y rostros desbloquean el teléfono. Quien lo use ahora lo notará.',
    },
    securityPatch: {
      title: 'Parche de seguridad',
      explanation:
        'Las actualizaciones cierran vías de entrada conocidas. Esta es la fecha que declara el sistema.',
      advice:
        'Busca una actualización del sistema. Si no hay ninguna, puede que el fabricante ya no dé soporte a este teléfono.',
    },
    userCertificates: {
      title: 'Autoridades de certificación añadidas',
      explanation:
        'El dueño de una autoridad añadida puede leer parte del tráfico cifrado que pasa por su red. Las añaden empresas, escuelas y bloqueadores de anuncios.',
      advice:
        'Mira la pestaña Usuario de Credenciales de confianza. Quien añadió una puede notar que la quitas, así que averigua antes quién fue.',
    },
    proxy: {
      title: 'Proxy',
      explanation:
        'Un proxy ve con qué sitios se comunica el teléfono. Las redes de trabajo y de escuelas suelen usar uno. Sonda solo ve el proxy de la red actual.',
      advice:
        'Mira el proxy en las opciones avanzadas de tu red Wi-Fi y pregunta quién lo gestiona. Con datos móviles, suele ser el del operador.',
    },
    vpn: {
      title: 'VPN',
      explanation:
        'Una app de VPN ve con qué sitios se comunica el teléfono. Android no le dice a Sonda qué app es, y una VPN puede ocultarse de Sonda.',
      advice:
        'Si usas una VPN, no hay nada que hacer. Si no, los ajustes de VPN de Android muestran qué app tiene una activa.',
    },
    attestation: {
      title: 'Qué dice el hardware',
      explanation:
        'El hardware seguro guarda su propio registro de cómo arrancó el teléfono. Las herramientas de root engañan con más facilidad a la comprobación del gestor de arranque que a ese registro. La fecha es la de tu última consulta.',
      advice:
        'Si no cambiaste tú el sistema, pide que reinstalen el software del fabricante antes de confiar en este teléfono.',
    },
  },
  details: {
    absent: 'Este teléfono no da el dato',
    denied: 'Android le negó el dato a Sonda',
    error: 'Falló la lectura',
    timeout: 'Android no respondió a tiempo',
    incompleteAppList: 'La lista de apps puede estar incompleta',
    unreadApps: 'No se pudieron leer algunas firmas',
    flaggedApps_one: 'Conviene revisar {{count}} app',
    flaggedApps_other: 'Conviene revisar {{count}} apps',
    unreadAccess: 'No se pudieron leer algunos accesos',
    noFlaggedApps: 'Ninguna app llama la atención',
    strongMatch_one: '{{count}} app coincide con software espía conocido',
    strongMatch_other: '{{count}} apps coinciden con software espía conocido',
    possibleMatch_one: '{{count}} posible coincidencia, solo por nombre',
    possibleMatch_other: '{{count}} posibles coincidencias, solo por nombre',
    overtMatch_one: '{{count}} app de supervisión conocida',
    overtMatch_other: '{{count}} apps de supervisión conocidas',
    noList: 'Sin comprobar: no se añadió la lista de software espía',
    noMatch: 'Ninguna app instalada coincide con la lista',
    noScreenLock: 'Sin bloqueo: quien tenga el teléfono puede abrirlo',
    screenLockSet: 'Hay un PIN, un patrón o una contraseña',
    patchOld_one: '{{count}} mes sin parches de seguridad',
    patchOld_other: '{{count}} meses sin parches de seguridad',
    patchRecent_one: 'De hace {{count}} mes',
    patchRecent_other: 'De hace {{count}} meses',
    patchCurrent: 'De hace menos de un mes',
    patchInFuture: 'Con fecha futura: el reloj del teléfono puede estar mal',
    patchInvalid: 'Android no dio una fecha válida',
    userCertificates_one: 'Se añadió {{count}} autoridad a este teléfono',
    userCertificates_other:
      'Se añadieron {{count}} autoridades a este teléfono',
    noUserCertificates: 'No se añadió ninguna',
    proxySet: 'El tráfico web pasa por un proxy',
    noProxy: 'Sin proxy en esta red',
    vpnActive: 'Hay una VPN activa',
    noNetwork: 'No se puede leer sin conexión',
    noVpn: 'No se encontró ninguna VPN',
    untrustedBoot: 'Informó de un arranque sin bloqueo o alterado',
  },
  changes: {
    label: 'Qué cambió',
    appsLabel: 'Cambios en las apps',
    since: 'Desde la auditoría del {{date}}',
    count_one: '{{count}} cambio en tus apps',
    count_other: '{{count}} cambios en tus apps',
    none: 'No se hallaron cambios en apps, poderes ni firmas',
    incomplete:
      'Algunos datos no se leyeron las dos veces, así que puede faltar algún cambio.',
    noInventory:
      'Uno de estos informes no guarda las apps instaladas, así que no se pueden comparar las apps.',
    kinds: {
      signerChanged: 'Ahora con la firma de otro autor',
      powersGained: 'Con más poderes',
      powersLost: 'Con menos poderes',
      added: 'Añadidas',
      removed: 'Quitadas',
      signerRotated: 'Nueva clave de firma, aprobada por la anterior',
    },
  },
};
