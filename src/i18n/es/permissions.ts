import type { permissions as english } from '../en/permissions';
import type { Translation } from '../Translation';

export const permissions: Translation<typeof english> = {
  title: 'Permisos',
  empty: 'Esta app no pide ningún permiso.',
  unread: 'No disponible. Sonda no pudo leer los permisos de esta app.',
  requestCount: 'Pedidos: {{requested}}',
  grantCounts: 'Pedidos: {{requested}} · Concedidos: {{granted}}',
  showMore: 'Mostrar más',
  grant: {
    granted: 'Concedido',
    denied: 'No concedido',
    unread: 'Sin leer',
  },
  risk: {
    dangerous: {
      title: 'Sensibles',
      explanation: 'Acceden a datos privados; Android pregunta antes.',
    },
    special: {
      title: 'Acceso especial',
      explanation: 'Cada uno tiene su interruptor en los ajustes de Android.',
    },
    signature: {
      title: 'Restringidos',
      explanation: 'Reservados al sistema o a apps del mismo desarrollador.',
    },
    normal: {
      title: 'Comunes',
      explanation: 'Android los concede sin preguntar.',
    },
    unknown: {
      title: 'Sin clasificar',
      explanation: 'Sonda no encontró su definición.',
    },
  },
  description: {
    ACCEPT_HANDOVER: 'Continuar una llamada iniciada en otra app.',
    ACCESS_BACKGROUND_LOCATION: 'Seguir tu ubicación con la app cerrada.',
    ACCESS_COARSE_LOCATION: 'Saber dónde estás de forma aproximada.',
    ACCESS_FINE_LOCATION: 'Saber exactamente dónde estás.',
    ACCESS_LOCAL_NETWORK: 'Buscar dispositivos de tu red y conectarse a ellos.',
    ACCESS_MEDIA_LOCATION: 'Ver dónde se tomaron tus fotos y videos.',
    ACTIVITY_RECOGNITION: 'Contar tus pasos y saber si caminas o conduces.',
    ADD_VOICEMAIL: 'Añadir mensajes a tu buzón de voz.',
    ANSWER_PHONE_CALLS: 'Contestar y colgar tus llamadas.',
    BLUETOOTH_ADVERTISE:
      'Anunciar este teléfono a dispositivos Bluetooth cercanos.',
    BLUETOOTH_CONNECT: 'Conectarse a tus dispositivos Bluetooth vinculados.',
    BLUETOOTH_SCAN: 'Buscar dispositivos Bluetooth cerca de ti.',
    BODY_SENSORS: 'Leer sensores corporales, como el de tu pulso.',
    BODY_SENSORS_BACKGROUND: 'Leer sensores corporales con la app cerrada.',
    CALL_PHONE: 'Hacer llamadas sin preguntarte.',
    CAMERA: 'Tomar fotos y grabar video.',
    GET_ACCOUNTS: 'Ver qué cuentas hay en este teléfono.',
    NEARBY_WIFI_DEVICES:
      'Buscar dispositivos Wi-Fi cercanos y conectarse a ellos.',
    POST_NOTIFICATIONS: 'Mostrarte notificaciones.',
    PROCESS_OUTGOING_CALLS:
      'Ver los números que marcas y desviar las llamadas.',
    RANGING: 'Medir la distancia a dispositivos cercanos.',
    READ_CALENDAR: 'Leer tu calendario.',
    READ_CALL_LOG: 'Ver a quién llamaste y quién te llamó.',
    READ_CELL_BROADCASTS: 'Leer las alertas de emergencia que recibes.',
    READ_CONTACTS: 'Leer tus contactos.',
    READ_EXTERNAL_STORAGE: 'Leer tus fotos y archivos compartidos.',
    READ_MEDIA_AUDIO: 'Leer tu música y tus grabaciones.',
    READ_MEDIA_IMAGES: 'Ver tus fotos.',
    READ_MEDIA_VIDEO: 'Ver tus videos.',
    READ_MEDIA_VISUAL_USER_SELECTED:
      'Ver las fotos y los videos que elijas para ella.',
    READ_PHONE_NUMBERS: 'Leer los números de este teléfono.',
    READ_PHONE_STATE: 'Ver tu red móvil y cuándo estás en una llamada.',
    READ_SMS: 'Leer tus SMS, incluidos los códigos de acceso.',
    RECEIVE_MMS: 'Ver los mensajes multimedia cuando llegan.',
    RECEIVE_SMS: 'Ver los SMS cuando llegan.',
    RECEIVE_WAP_PUSH:
      'Ver los mensajes de servicio del operador cuando llegan.',
    RECORD_AUDIO: 'Escuchar y grabar con el micrófono.',
    SEND_SMS: 'Enviar SMS, que pueden tener costo.',
    USE_SIP: 'Hacer y recibir llamadas por internet.',
    UWB_RANGING:
      'Ubicar con precisión dispositivos cercanos por banda ultraancha.',
    WRITE_CALENDAR: 'Añadir, cambiar y eliminar eventos del calendario.',
    WRITE_CALL_LOG: 'Cambiar o borrar tu historial de llamadas.',
    WRITE_CONTACTS: 'Añadir, cambiar y eliminar tus contactos.',
    WRITE_EXTERNAL_STORAGE: 'Cambiar y eliminar tus archivos compartidos.',
    INTERACT_ACROSS_PROFILES:
      'Compartir datos entre tus perfiles personal y de trabajo.',
    MANAGE_EXTERNAL_STORAGE:
      'Leer, cambiar y eliminar todos tus archivos compartidos.',
    MANAGE_MEDIA: 'Cambiar y eliminar fotos y videos sin preguntar.',
    MANAGE_ONGOING_CALLS: 'Ver y controlar tus llamadas en curso.',
    PACKAGE_USAGE_STATS: 'Ver qué apps usas y cuándo.',
    REQUEST_INSTALL_PACKAGES: 'Proponerte instalar otras apps.',
    SCHEDULE_EXACT_ALARM: 'Activar el teléfono a horas exactas.',
    SYSTEM_ALERT_WINDOW: 'Mostrarse sobre otras apps y tapar su contenido.',
    TURN_SCREEN_ON: 'Encender la pantalla.',
    USE_FULL_SCREEN_INTENT:
      'Ocupar la pantalla bloqueada con una notificación.',
    WRITE_SETTINGS: 'Cambiar ajustes del sistema, como el brillo y el tono.',
    healthData: 'Usar un tipo de tus datos de salud.',
    otherDangerous: 'Usar datos o una función protegidos como privados.',
    otherSpecial: 'Usar una función que Android autoriza app por app.',
  },
};
