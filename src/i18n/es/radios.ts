import type { radios as english } from '../en/radios';
import type { Translation } from '../Translation';

export const radios: Translation<typeof english> = {
  status: 'Estado',
  details: 'Detalles',
  signalStrength: 'Intensidad de la señal',
  locationOff: 'La ubicación está desactivada',
  bluetoothOff: 'El Bluetooth está desactivado',
  telephony: {
    hasSim: {
      title: 'SIM presente',
    },
    noSim: {
      title: 'Sin SIM',
      message:
        'Este teléfono tiene módem móvil, pero no hay ninguna SIM ni eSIM activa.',
    },
    noModem: {
      title: 'Sin módem',
      message:
        'Este dispositivo no tiene módem móvil, así que no puede usar una SIM.',
    },
    permission:
      'Android solo muestra los datos de la SIM y del operador con el permiso Teléfono. Sonda no hace llamadas ni lee tu número.',
    operator: 'Operador',
    country: 'País',
    operatorCode: 'Código (MCC-MNC)',
    networkType: 'Tipo de red',
    override5g:
      'El operador muestra aquí el icono de 5G. Eso no demuestra que se esté usando 5G.',
    roaming: 'En roaming',
  },
  cellular: {
    title: 'Red móvil',
    network: 'Red actual',
    slotNetwork: 'Red · SIM {{slotNumber}}',
    modem: 'Módem',
    airplaneMode: 'Modo avión',
    reception: 'Cobertura',
    signalLevels: {
      '0': 'Señal nula o desconocida',
      '1': 'Señal débil',
      '2': 'Señal aceptable',
      '3': 'Señal buena',
      '4': 'Señal excelente',
    },
    dataSettings: {
      isDefaultForData: 'Elegida para datos móviles',
      isDataEnabled: 'Datos móviles activados',
      isDataRoamingEnabled: 'Datos en roaming permitidos',
    },
  },
  sim: {
    title: 'SIM/Operador',
    cards: 'Tarjetas SIM',
    simCount_one: '{{count}} SIM',
    simCount_other: '{{count}} SIM',
    slots: 'Ranuras',
    slot: 'Ranura {{slotNumber}}',
    slotCount: 'Número de ranuras',
    slotCountNote:
      'Cuántas SIM, incluidas las eSIM, pueden estar activas a la vez.',
    supportsEsim: 'Admite eSIM',
    type: 'Tipo de SIM',
    embedded: 'eSIM',
    physical: 'Tarjeta física',
    states: {
      absent: 'Vacía',
      pinRequired: 'Esperando el PIN',
      pukRequired: 'Esperando el PUK',
      networkLocked: 'Teléfono bloqueado por otro operador',
      ready: 'Lista',
      notReady: 'Inactiva',
      disabled: 'Desactivada de forma permanente',
      faulty: 'Error de la tarjeta',
      restricted: 'Restringida por el operador',
    },
  },
  wifi: {
    title: 'Wi-Fi',
    statuses: {
      connected: 'Conectado',
      disconnected: 'Sin conexión',
      off: 'Wi-Fi desactivado',
    },
    connectPrompt:
      'Conéctate a una red Wi-Fi para ver su señal y sus direcciones.',
    restrictions: {
      locationDenied:
        'Android solo muestra el nombre de la red con el permiso Ubicación. Sonda no lee tu posición.',
      approximateOnly:
        'Sonda solo tiene la ubicación aproximada. Android muestra el nombre de la red únicamente con la ubicación precisa.',
      locationOff:
        'Android oculta el nombre de la red hasta que actives la ubicación.',
    },
    network: 'Red',
    ssid: 'Nombre (SSID)',
    bssid: 'Punto de acceso (BSSID)',
    radio: 'Radio',
    linkSpeed: 'Velocidad de enlace',
    standard: 'Estándar',
    band: 'Banda',
    channel: 'Canal',
    frequency: 'Frecuencia',
    addresses: 'Direcciones',
    ipv4Address: 'Dirección IP',
    subnetMask: 'Máscara de subred',
    gateway: 'Puerta de enlace',
    ipv6Addresses: 'Direcciones IPv6',
    dnsServers: 'Servidores DNS',
    privacy: 'Privacidad',
    privateDnsMode: 'Modo de DNS privado',
    privateDnsModes: {
      unsupported: 'Requiere Android 9 o posterior',
      off: 'Desactivado',
      automatic: 'Automático',
      offOrAutomatic: 'Desactivado o automático',
      hostname: 'Nombre de host',
    },
    privateDnsAmbiguous:
      'Android no revela el ajuste y los dos modos se ven igual en esta red.',
    privateDnsHost: 'Host de DNS privado',
    privateDnsActive: 'DNS privado en uso',
    vpnActive: 'VPN en uso',
  },
  bluetooth: {
    title: 'Bluetooth',
    statuses: {
      on: 'Activado',
      off: 'Desactivado',
      noAdapter: 'Sin hardware de Bluetooth',
    },
    connectedCount_one: '{{count}} dispositivo conectado',
    connectedCount_other: '{{count}} dispositivos conectados',
    offMessage:
      'Android solo muestra los dispositivos vinculados con el Bluetooth activado.',
    permission:
      'La lista está vacía porque Android solo muestra los dispositivos vinculados y conectados con el permiso Dispositivos cercanos.',
    noDevices:
      'No hay dispositivos vinculados ni conectados. Vincula uno en los ajustes de Android para verlo aquí.',
    saveFailed:
      'No se pudo guardar cuándo se vio cada dispositivo. Libera espacio.',
    scanForTags: 'Buscar etiquetas de rastreo',
    scanForTagsDescription:
      'Una etiqueta que te sigue casi nunca está vinculada a tu teléfono.',
    connected: 'Conectados',
    paired: 'Vinculados',
    unnamed: 'Dispositivo sin nombre',
    types: {
      classic: 'Clásico',
      le: 'Bajo consumo',
      dual: 'Modo dual',
      unknown: 'Tipo desconocido',
    },
    seenNow: 'Visto ahora',
    lastSeen: 'Visto por última vez: {{time}}',
    neverSeen: 'Sonda aún no lo ha visto',
    tag: 'Etiqueta',
    connectionUnknown: 'Conexión desconocida',
    hasLowEnergy: 'Admite bajo consumo (LE)',
    deviceCount: 'Dispositivos',
    lastSeenNote:
      'Android no guarda cuándo se vio un dispositivo. Sonda muestra la última vez que lo vio conectado.',
  },
  tags: {
    title: 'Etiquetas cercanas',
    coverage:
      'Sonda reconoce Find My, SmartTag, Tile, Chipolo, Pebblebee y Find Hub.',
    progress: 'Progreso del escaneo',
    stop: 'Detener',
    scanAgain: 'Escanear de nuevo',
    statuses: {
      pending: 'Escaneo sin iniciar',
      throttled: 'Esperando a Android',
      scanning: 'Escaneando',
      completed: 'Escaneo terminado',
      stopped: 'Escaneo interrumpido',
      failed: 'El escaneo falló',
    },
    headlines: {
      separatedTags_one: '{{count}} etiqueta lejos de su dueño',
      separatedTags_other: '{{count}} etiquetas lejos de sus dueños',
      separatedAccessories_one: '{{count}} accesorio lejos de su dueño',
      separatedAccessories_other: '{{count}} accesorios lejos de sus dueños',
      tags_one: '{{count}} etiqueta detectada',
      tags_other: '{{count}} etiquetas detectadas',
      accessories_one: '{{count}} accesorio localizable detectado',
      accessories_other: '{{count}} accesorios localizables detectados',
      noneYet: 'Ninguna etiqueta por ahora',
      none: 'No se detectó ninguna etiqueta',
      noResult: 'Sin resultado',
    },
    restrictions: {
      noLowEnergy:
        'Este teléfono no tiene Bluetooth de bajo consumo, así que no puede detectar etiquetas.',
      scanDenied:
        'Android solo permite este escaneo con los permisos Dispositivos cercanos y Ubicación precisa. Sonda no lee tu posición.',
      locationDenied:
        'Android solo muestra las etiquetas cercanas con el permiso Ubicación. Sonda no lee tu posición.',
      approximateOnly:
        'Sonda solo tiene la ubicación aproximada. Android muestra las etiquetas cercanas únicamente con la ubicación precisa.',
      locationOff:
        'Android oculta las etiquetas cercanas hasta que actives la ubicación.',
      bluetoothOff: 'Activa el Bluetooth para buscar etiquetas.',
    },
    throttled:
      'Android permite cinco escaneos cada 30 segundos. Este empezará por sí solo en medio minuto como máximo.',
    failed:
      'Android rechazó o terminó el escaneo. Desactiva y activa el Bluetooth e inténtalo de nuevo.',
    noAdvertisements:
      'No se detectó ningún dispositivo Bluetooth, así que puede que el escaneo no haya funcionado. Inténtalo de nuevo.',
    separatedAdvice:
      'Algo que está lejos de su dueño puede estar perdido, ser prestado o ser de un vecino. Escanea de nuevo en otro lugar: si también aparece allí, puede que viaje contigo.',
    listFull:
      'Solo se muestran {{limit}} dispositivos, primero las etiquetas. Escanea de nuevo en un lugar con menos gente.',
    groups: {
      tag: {
        title: 'Etiquetas',
        note: 'Toca una para seguir su señal.',
      },
      accessory: {
        title: 'Accesorios localizables',
        note: 'Los auriculares, las etiquetas y otros productos envían esta misma señal, así que Sonda no puede saber qué son.',
      },
      otherDevice: {
        title: 'Auriculares y teléfonos',
        note: 'Dicen no ser etiquetas, pero sus dueños también pueden localizarlos.',
      },
    },
    kinds: {
      airTag: 'Apple AirTag',
      smartTag: 'Samsung SmartTag',
      tile: 'Tile',
      chipolo: 'Chipolo',
      pebblebee: 'Pebblebee',
      findMyAccessory: 'Accesorio de Find My',
      findHubAccessory: 'Accesorio de Find Hub',
      dultAccessory: 'Accesorio localizable',
      airPods: 'AirPods',
      appleDevice: 'Dispositivo Apple',
      samsungDevice: 'Dispositivo Samsung',
    },
    separated: 'Lejos de su dueño',
    nearOwner: 'Cerca de su dueño hace poco',
    signals: {
      strong: 'Señal fuerte',
      medium: 'Señal media',
      weak: 'Señal débil',
    },
    signalUnavailable: 'Intensidad de la señal no disponible',
    limitsTitle: 'Lo que un escaneo no revela',
    limits: {
      following: {
        title: 'Si una etiqueta te sigue',
        description:
          'Sonda solo escanea con esta pantalla abierta y no guarda los resultados.',
      },
      owner: {
        title: 'De quién es una etiqueta',
        description:
          'Una etiqueta cerca de su dueño puede ser tuya o de alguien que está contigo.',
      },
      otherTrackers: {
        title: 'Si hay otros rastreadores',
        description:
          'No aparecen los rastreadores GPS ni las etiquetas en silencio o fuera de alcance. Una etiqueta casera puede hacerse pasar por un dispositivo Apple.',
      },
    },
  },
  finder: {
    waitingForSignal: 'Esperando su señal',
    notMeasuring: 'No se está midiendo',
    chartTitle: 'Señal · últimos 30 s',
    trends: {
      rising: 'La señal está subiendo',
      falling: 'La señal está bajando',
      steady: 'La señal está estable',
      unknown: 'Sin señal reciente',
    },
    instructions:
      'Muévete despacio: la línea sube cuando te acercas. Revisa bolsos, bolsillos y el vehículo. El metal y los cuerpos debilitan la señal, así que no indica una distancia.',
    adviceTitle: 'Si encuentras una etiqueta que no es tuya',
    advice:
      'Moverla o desactivarla puede alertar a su dueño y destruir pruebas. Fotografíala donde está. Si sientes que corres peligro, contacta primero con la policía o con un servicio de apoyo.',
    reportedState: 'Indica',
    address: 'Dirección',
    addressNote:
      'La mayoría de las etiquetas cambian de dirección cada 15 minutos a 24 horas. Si la señal no vuelve, regresa y escanea de nuevo.',
  },
};
