import type { audit as english } from '../en/audit';
import type { Translation } from '../Translation';

export const audit: Translation<typeof english> = {
  title: 'Auditoría',
  run: 'Auditar',
  saveReport: 'Guardar informe',
  runFailed: 'La auditoría no pudo terminar',
  damaged:
    'No se pueden leer las comprobaciones de esta puntuación porque sus datos guardados están dañados. Repite la auditoría.',
  writeFailed:
    'No se pudo guardar este resultado, así que se perderá al cerrar Sonda. Libera espacio y repite la auditoría.',
  scoreLabel: 'Puntuación de seguridad',
  spokenScore: 'Puntuación: {{score}} de 100',
  coverage: '{{readCount}} de 9 pruebas leídas',
  justNow: 'ahora',
  moreToReview: '{{warnCount}} más por revisar',
  headline: {
    stalkerware_one: '{{count}} app coincide con software espía conocido',
    stalkerware_other: '{{count}} apps coinciden con software espía conocido',
    watching_one: '{{count}} app podría estar vigilando este teléfono',
    watching_other: '{{count}} apps podrían estar vigilando este teléfono',
    untrustedBoot: 'El sistema puede estar modificado',
    partlyRead: 'Nada en lo que se pudo leer',
    fail_one: '{{count}} hallazgo grave',
    fail_other: '{{count}} hallazgos graves',
    warn_one: '{{count}} cosa por revisar',
    warn_other: '{{count}} cosas por revisar',
    unknown_one: 'No se pudo leer {{count}} prueba',
    unknown_other: 'No se pudieron leer {{count}} pruebas',
    pass: 'Estas pruebas no hallaron nada',
    nothingRead: 'No se pudo leer nada',
  },
  notRun: {
    headline: 'Aún sin auditar',
    caption: 'Haz una auditoría y mira quién tiene poder sobre este teléfono',
    spokenScore: 'Aún sin puntuación',
    overview: 'Qué revisa la auditoría',
  },
  groups: {
    findings: 'Por revisar',
    unknown: 'No se pudo leer',
    passed: 'Superadas',
  },
  unknownNotice:
    'Una prueba que no se pudo leer no resta puntos, así que la puntuación no dice nada sobre ella.',
  limitsNote:
    'Sonda lee lo que Android muestra a una app común en este perfil. Un sistema modificado puede ocultarle cosas.',
  whatToDo: 'Qué hacer',
  showEvidence: 'Ver evidencia',
  hideEvidence: 'Ocultar evidencia',
  showMore: 'Ver más ({{remainingCount}})',
  missing: {
    absent: 'sin dato',
    denied: 'denegado',
    error: 'falló la lectura',
    timeout: 'sin respuesta a tiempo',
  },
  checks: {
    admin: {
      title: 'Apps de administración',
      question: '¿Puede una app bloquear o borrar el teléfono?',
      explanation:
        'Una app de administración puede bloquear la pantalla, borrar el teléfono e impedir que la desinstalen. El correo del trabajo y los localizadores suelen pedirlo.',
      findingAdvice:
        'Desactiva las que no reconozcas. Si crees que alguien te vigila, busca ayuda antes: desactivarlas puede alertar a esa persona y destruir pruebas.',
      unknownAdvice:
        'Revisa las apps de administración en los ajustes de Android.',
    },
    overlay: {
      title: 'Mostrar sobre otras apps',
      question: '¿Puede una app tapar tu pantalla?',
      explanation:
        'Una app que se muestra sobre otras puede poner burbujas de chat, pero también ocultar lo que tocas o imitar un inicio de sesión.',
      findingAdvice:
        'Desactiva «Mostrar sobre otras apps» en cada app que no lo necesite.',
      unknownAdvice:
        'Revisa «Mostrar sobre otras apps» en los ajustes de Android.',
    },
    hidden: {
      title: 'Apps ocultas',
      question: '¿Hay alguna app instalada sin icono?',
      explanation:
        'Una app sin icono, o que se hace pasar por parte del sistema, pasa inadvertida, así que Sonda las muestra todas. Los teclados y complementos no suelen tener icono.',
      findingAdvice:
        'Abre cada app que no reconozcas y mira de dónde vino y qué puede hacer. Quitar una app de vigilancia puede alertar a quien la instaló y destruir pruebas.',
      unknownAdvice:
        'Revisa la lista completa de apps en los ajustes de Android.',
    },
    bootloader: {
      title: 'Gestor de arranque',
      question: '¿Puede otro software iniciar este teléfono?',
      explanation:
        'Un gestor de arranque bloqueado solo inicia software firmado. Este es el estado que declara el sistema, y las herramientas de root pueden cambiarlo.',
      findingAdvice:
        'Si no cambiaste tú el sistema, pide que reinstalen el software del fabricante antes de confiar en este teléfono. Bloquear el gestor de arranque borra todos los datos.',
      unknownAdvice:
        'Reinicia el teléfono. Casi todos muestran un aviso antes del logotipo si el gestor de arranque está desbloqueado.',
    },
    mdm: {
      title: 'Gestión del dispositivo',
      question: '¿Lo gestiona una empresa o un familiar?',
      explanation:
        'Una empresa, una escuela o un control parental puede fijar reglas, instalar apps y ver cierta actividad en la parte del teléfono que gestiona.',
      findingAdvice:
        'Si lo esperabas, pregunta qué puede ver quien lo gestiona. Si vas a comprar este teléfono, pide que quiten antes la gestión: puede seguir tras restablecerlo.',
      unknownAdvice:
        'Busca en los ajustes de Android una cuenta de trabajo, una pestaña Trabajo o un aviso de que el teléfono está gestionado.',
    },
    encryption: {
      title: 'Cifrado',
      question: '¿Están cifrados los datos guardados?',
      explanation:
        'El cifrado impide leer tus archivos a quien tenga el teléfono pero no tu bloqueo de pantalla.',
      findingAdvice:
        'Pon un PIN o una contraseña y activa el cifrado y el inicio protegido en los ajustes de seguridad, si el teléfono los ofrece.',
      unknownAdvice: 'Busca «Cifrado» en los ajustes de seguridad de Android.',
    },
    selinux: {
      title: 'SELinux',
      question: '¿Mantiene el sistema aisladas las apps?',
      explanation:
        'SELinux limita a qué accede cada app y servicio del sistema. En modo estricto también le niega a Sonda su archivo de estado, y esa negativa cuenta como evidencia.',
      findingAdvice:
        'Los teléfonos salen de fábrica con SELinux estricto, así que es probable que este sistema esté modificado. Ningún ajuste lo restaura: reinstala el software del fabricante.',
      unknownAdvice:
        'Android no tiene ajustes para esto. Desde una computadora, «adb shell getenforce» muestra el modo.',
    },
    usbDebug: {
      title: 'Depuración USB',
      question: '¿Puede una computadora controlar el teléfono?',
      explanation:
        'Con la depuración activa, una computadora ya autorizada puede instalar apps, copiar archivos y controlar la pantalla, por cable o por Wi-Fi.',
      findingAdvice:
        'Si no la usas, desactiva la depuración USB y la inalámbrica en las opciones de desarrollador y revoca allí las autorizaciones.',
      unknownAdvice:
        'Mira la depuración en las opciones de desarrollador. Si tus ajustes no tienen esa página, lo normal es que esté desactivada.',
    },
    root: {
      title: 'Acceso root',
      question: '¿Hay indicios de root?',
      explanation:
        'El root permite a una app saltarse las protecciones de Android. Esta prueba es heurística: busca un programa «su», un sistema con escritura, claves de prueba y gestores de root. El root puede ocultarse, y un indicio no lo demuestra.',
      findingAdvice:
        'Si no hiciste tú el root, cambia tus contraseñas desde otro dispositivo y pide que reinstalen el software del fabricante.',
      unknownAdvice:
        'Repite la auditoría y mira la prueba del gestor de arranque: el root suele exigir que esté desbloqueado.',
    },
  },
  advice: {
    pass: 'Esta prueba no requiere ninguna acción.',
    incompleteAppList:
      'Abre la pestaña Apps, sigue su aviso sobre la lista incompleta y repite la auditoría.',
    explainedHiddenApps:
      'Probablemente nada: casi todos los teléfonos tienen apps así. Abre una app de arriba para ver de dónde vino y qué puede hacer.',
    bootCustomKey:
      'Es lo esperado si instalaste tú otro sistema. Si no, averigua quién lo hizo.',
    workProfile:
      'Android no le dice a Sonda quién gestiona el perfil de trabajo. En los ajustes de Android, mira las apps de administración o la pestaña Trabajo de tus cuentas.',
    testKeys:
      'Algunos teléfonos sin root vienen con claves de prueba. Mira la prueba del gestor de arranque y pide al fabricante una versión oficial.',
  },
  sideloaded: 'Instalada desde un archivo',
  appNotes: {
    system: 'Parte del sistema; solo es informativo',
    unlisted: 'No está en la lista de apps que Android dio a Sonda',
    keyboard: 'Un teclado, que no suele tener icono',
    wallpaper: 'Un fondo animado, que no suele tener icono',
    widget: 'Un widget, que no suele tener icono',
    playService:
      'Un servicio que Google Play añade por su cuenta a casi todos los teléfonos',
    makerApp: 'Firmada por el fabricante del sistema de este teléfono',
    disabledApp: 'La app está inhabilitada y no puede ejecutarse',
    disabledIcon: 'Tiene icono, pero está desactivado',
    misplacedSystemApp:
      'Figura como app del sistema, pero está junto a las del usuario',
    deviceOwner: 'Gestiona todo el teléfono',
    profileOwner: 'Gestiona este perfil',
  },
  reasons: {
    absent: 'Este teléfono no da el dato',
    denied: 'Android le negó el dato a Sonda',
    error: 'Falló la lectura',
    timeout: 'Android no respondió a tiempo',
    unrecognizedValue: 'Android no dio una respuesta clara',
    incompleteAppList: 'La lista de apps parece incompleta',
    unverifiedAppList:
      'Sonda no pudo confirmar que la lista de apps esté completa',
    unreadApps: 'No se pudieron leer algunas apps',
    userAdmins_one: '{{count}} app puede bloquear o borrar este teléfono',
    userAdmins_other: '{{count}} apps pueden bloquear o borrar este teléfono',
    systemAdminsOnly: 'Solo administran apps del sistema',
    noAdmins: 'Ninguna app administra el teléfono',
    userOverlays_one: '{{count}} app puede tapar tu pantalla',
    userOverlays_other: '{{count}} apps pueden tapar tu pantalla',
    noUserOverlays: 'Ninguna app del usuario tiene este permiso',
    hiddenApps_one: '{{count}} app no está a la vista',
    hiddenApps_other: '{{count}} apps no están a la vista',
    explainedHiddenApps_one:
      '{{count}} app no tiene icono, algo habitual en su tipo',
    explainedHiddenApps_other:
      '{{count}} apps no tienen icono, algo habitual en su tipo',
    noHiddenApps: 'Todas las apps del usuario tienen icono',
    bootUnlocked: 'Desbloqueado: cualquier software puede iniciar el teléfono',
    bootContradictory:
      'Se da por desbloqueado: el sistema indica ambos estados',
    bootCorrupt: 'El sistema no superó la verificación de arranque',
    bootCustomKey: 'Bloqueado con una clave propia, no la del fabricante',
    bootLocked: 'Bloqueado: solo arranca software firmado',
    deviceOwner: 'Una app gestiona todo el teléfono',
    profileOwner: 'Una app gestiona este perfil',
    organizationOwned: 'Este teléfono es de una organización',
    workProfile: 'Este teléfono tiene un perfil de trabajo',
    unidentifiedProfile: 'Hay otro perfil y Android no dice de qué tipo',
    personalProfilesOnly:
      'No se halló gestor. Un perfil clonado o privado no cuenta',
    notManaged: 'No se halló gestor ni perfil de trabajo',
    notEncrypted: 'Los datos guardados no están cifrados',
    defaultKey: 'Cifrado, pero sin tu contraseña',
    encrypted: 'Los datos guardados están cifrados',
    selinuxPermissive: 'Permisivo: las reglas no se aplican',
    selinuxEnforcing: 'Estricto: las reglas se aplican',
    selinuxReadRefused: 'Estricto: rechazó a Sonda, como debe',
    usbDebuggingOn: 'La depuración USB está activada',
    wirelessDebuggingOn: 'La depuración inalámbrica está activada',
    usbAndWirelessDebuggingOn:
      'La depuración USB y la inalámbrica están activadas',
    debuggingServiceRunning:
      'El servicio de depuración está en marcha, así que puede estar activada',
    debuggingMasked: 'Android puede estar ocultando este ajuste',
    developerOptionsOnly:
      'Desactivada, con las opciones de desarrollador activas',
    debuggingOff: 'La depuración USB está desactivada',
    suBinary: 'Root probable: hay un programa «su»',
    writableSystem: 'Root probable: se puede escribir en el sistema',
    rootManager: 'Root posible: hay un gestor de root instalado',
    testKeys: 'Root posible: el sistema está firmado con claves de prueba',
    noRootSigns: 'No se hallaron indicios',
  },
};
