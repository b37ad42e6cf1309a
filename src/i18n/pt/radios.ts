import type { radios as english } from '../en/radios';
import type { Translation } from '../Translation';

export const radios: Translation<typeof english> = {
  status: 'Estado',
  details: 'Detalhes',
  signalStrength: 'Intensidade do sinal',
  locationOff: 'A localização está desativada',
  bluetoothOff: 'O Bluetooth está desativado',
  telephony: {
    hasSim: {
      title: 'SIM presente',
    },
    noSim: {
      title: 'Sem SIM',
      message:
        'Este celular tem modem móvel, mas nenhum SIM ou eSIM está ativo.',
    },
    noModem: {
      title: 'Sem modem',
      message:
        'Este dispositivo não tem modem móvel, por isso não pode usar um SIM.',
    },
    permission:
      'O Android só mostra os dados do SIM e da operadora com a permissão Telefone. O Sonda não faz chamadas nem lê o seu número.',
    operator: 'Operadora',
    country: 'País',
    operatorCode: 'Código (MCC-MNC)',
    networkType: 'Tipo de rede',
    override5g:
      'A operadora mostra o ícone de 5G aqui. Isso não prova que o 5G está em uso.',
    roaming: 'Em roaming',
  },
  cellular: {
    title: 'Rede móvel',
    network: 'Rede atual',
    slotNetwork: 'Rede · SIM {{slotNumber}}',
    modem: 'Modem',
    airplaneMode: 'Modo avião',
    reception: 'Recepção',
    signalLevels: {
      '0': 'Sinal ausente ou desconhecido',
      '1': 'Sinal fraco',
      '2': 'Sinal razoável',
      '3': 'Sinal bom',
      '4': 'Sinal excelente',
    },
    dataSettings: {
      isDefaultForData: 'Escolhido para dados móveis',
      isDataEnabled: 'Dados móveis ativados',
      isDataRoamingEnabled: 'Dados em roaming permitidos',
    },
  },
  sim: {
    title: 'SIM/Operadora',
    cards: 'Cartões SIM',
    simCount_one: '{{count}} SIM',
    simCount_other: '{{count}} SIMs',
    slots: 'Slots',
    slot: 'Slot {{slotNumber}}',
    slotCount: 'Número de slots',
    slotCountNote:
      'Quantos SIMs, incluindo eSIMs, podem ficar ativos ao mesmo tempo.',
    supportsEsim: 'Compatível com eSIM',
    type: 'Tipo de SIM',
    embedded: 'eSIM',
    physical: 'Chip físico',
    states: {
      absent: 'Vazio',
      pinRequired: 'Aguardando o PIN',
      pukRequired: 'Aguardando o PUK',
      networkLocked: 'Celular bloqueado por outra operadora',
      ready: 'Pronto',
      notReady: 'Inativo',
      disabled: 'Desativado permanentemente',
      faulty: 'Erro no chip',
      restricted: 'Restrito pela operadora',
    },
  },
  wifi: {
    title: 'Wi-Fi',
    statuses: {
      connected: 'Conectado',
      disconnected: 'Não conectado',
      off: 'Wi-Fi desativado',
    },
    connectPrompt:
      'Conecte-se a uma rede Wi-Fi para ver o sinal e os endereços.',
    restrictions: {
      locationDenied:
        'O Android só mostra o nome da rede com a permissão Localização. O Sonda não lê a sua posição.',
      approximateOnly:
        'O Sonda só tem a localização aproximada. O Android mostra o nome da rede apenas com a localização exata.',
      locationOff:
        'O Android oculta o nome da rede até você ativar a localização.',
    },
    network: 'Rede',
    ssid: 'Nome (SSID)',
    bssid: 'Ponto de acesso (BSSID)',
    radio: 'Rádio',
    linkSpeed: 'Velocidade do link',
    standard: 'Padrão',
    band: 'Banda',
    channel: 'Canal',
    frequency: 'Frequência',
    addresses: 'Endereços',
    ipv4Address: 'Endereço IP',
    subnetMask: 'Máscara de sub-rede',
    gateway: 'Gateway',
    ipv6Addresses: 'Endereços IPv6',
    dnsServers: 'Servidores DNS',
    privacy: 'Privacidade',
    privateDnsMode: 'Modo de DNS particular',
    privateDnsModes: {
      unsupported: 'Requer Android 9 ou mais recente',
      off: 'Desativado',
      automatic: 'Automático',
      offOrAutomatic: 'Desativado ou automático',
      hostname: 'Nome do host',
    },
    privateDnsAmbiguous:
      'O Android não revela a configuração, e os dois modos parecem iguais nesta rede.',
    privateDnsHost: 'Host de DNS particular',
    privateDnsActive: 'DNS particular em uso',
    vpnActive: 'VPN em uso',
  },
  bluetooth: {
    title: 'Bluetooth',
    statuses: {
      on: 'Ativado',
      off: 'Desativado',
      noAdapter: 'Sem hardware de Bluetooth',
    },
    connectedCount_one: '{{count}} dispositivo conectado',
    connectedCount_other: '{{count}} dispositivos conectados',
    offMessage:
      'O Android só lista os dispositivos pareados com o Bluetooth ativado.',
    permission:
      'A lista está vazia porque o Android só mostra os dispositivos pareados e conectados com a permissão Dispositivos por perto.',
    noDevices:
      'Nenhum dispositivo está pareado ou conectado. Pareie um nas configurações do Android para vê-lo aqui.',
    saveFailed:
      'Não foi possível salvar quando cada dispositivo foi visto. Libere espaço.',
    scanForTags: 'Procurar tags de rastreamento',
    scanForTagsDescription:
      'Uma tag que segue você raramente está pareada com o seu celular.',
    connected: 'Conectados',
    paired: 'Pareados',
    unnamed: 'Dispositivo sem nome',
    types: {
      classic: 'Clássico',
      le: 'Baixo consumo',
      dual: 'Modo duplo',
      unknown: 'Tipo desconhecido',
    },
    seenNow: 'Visto agora',
    lastSeen: 'Visto pela última vez: {{time}}',
    neverSeen: 'Ainda não visto pelo Sonda',
    tag: 'Tag',
    connectionUnknown: 'Conexão desconhecida',
    hasLowEnergy: 'Compatível com baixo consumo (LE)',
    deviceCount: 'Dispositivos',
    lastSeenNote:
      'O Android não guarda quando um dispositivo foi visto. O Sonda mostra a última vez que o viu conectado.',
  },
  tags: {
    title: 'Tags por perto',
    coverage:
      'O Sonda reconhece Find My, SmartTag, Tile, Chipolo, Pebblebee e Find Hub.',
    progress: 'Progresso da varredura',
    stop: 'Parar',
    scanAgain: 'Repetir varredura',
    statuses: {
      pending: 'Varredura não iniciada',
      throttled: 'Aguardando o Android',
      scanning: 'Varredura em andamento',
      completed: 'Varredura concluída',
      stopped: 'Varredura interrompida',
      failed: 'A varredura falhou',
    },
    headlines: {
      separatedTags_one: '{{count}} tag longe do dono',
      separatedTags_other: '{{count}} tags longe dos donos',
      separatedAccessories_one: '{{count}} acessório longe do dono',
      separatedAccessories_other: '{{count}} acessórios longe dos donos',
      tags_one: '{{count}} tag detectada',
      tags_other: '{{count}} tags detectadas',
      accessories_one: '{{count}} acessório localizável detectado',
      accessories_other: '{{count}} acessórios localizáveis detectados',
      noneYet: 'Nenhuma tag até agora',
      none: 'Nenhuma tag detectada',
      noResult: 'Sem resultado',
    },
    restrictions: {
      noLowEnergy:
        'Este celular não tem Bluetooth de baixo consumo, por isso não pode detectar tags.',
      scanDenied:
        'O Android só permite esta varredura com as permissões Dispositivos por perto e Localização exata. O Sonda não lê a sua posição.',
      locationDenied:
        'O Android só mostra as tags por perto com a permissão Localização. O Sonda não lê a sua posição.',
      approximateOnly:
        'O Sonda só tem a localização aproximada. O Android mostra as tags por perto apenas com a localização exata.',
      locationOff:
        'O Android oculta as tags por perto até você ativar a localização.',
      bluetoothOff: 'Ative o Bluetooth para procurar tags.',
    },
    throttled:
      'O Android permite cinco varreduras a cada 30 segundos. Esta começa sozinha em até meio minuto.',
    failed:
      'O Android recusou ou encerrou a varredura. Desative e ative o Bluetooth e tente de novo.',
    noAdvertisements:
      'Nenhum dispositivo Bluetooth foi detectado, então a varredura pode não ter funcionado. Tente de novo.',
    separatedAdvice:
      'Algo longe do dono pode estar perdido, ser emprestado ou ser de um vizinho. Repita a varredura em outro lugar: se aparecer lá também, pode estar indo com você.',
    listFull:
      'Só {{limit}} dispositivos são listados, as tags primeiro. Repita a varredura em um lugar com menos gente.',
    groups: {
      tag: {
        title: 'Tags',
        note: 'Toque em uma para seguir o sinal.',
      },
      accessory: {
        title: 'Acessórios localizáveis',
        note: 'Fones, tags e outros produtos enviam este mesmo sinal, por isso o Sonda não sabe dizer o que são.',
      },
      otherDevice: {
        title: 'Fones e celulares',
        note: 'Eles dizem não ser tags, mas os donos também podem localizá-los.',
      },
    },
    kinds: {
      airTag: 'Apple AirTag',
      smartTag: 'Samsung SmartTag',
      tile: 'Tile',
      chipolo: 'Chipolo',
      pebblebee: 'Pebblebee',
      findMyAccessory: 'Acessório do Find My',
      findHubAccessory: 'Acessório do Find Hub',
      dultAccessory: 'Acessório localizável',
      airPods: 'AirPods',
      appleDevice: 'Dispositivo Apple',
      samsungDevice: 'Dispositivo Samsung',
    },
    separated: 'Longe do dono',
    nearOwner: 'Perto do dono há pouco',
    signals: {
      strong: 'Sinal forte',
      medium: 'Sinal médio',
      weak: 'Sinal fraco',
    },
    signalUnavailable: 'Intensidade do sinal indisponível',
    limitsTitle: 'O que uma varredura não revela',
    limits: {
      following: {
        title: 'Se uma tag segue você',
        description:
          'O Sonda só faz a varredura com esta tela aberta e não salva os resultados.',
      },
      owner: {
        title: 'De quem é uma tag',
        description:
          'Uma tag perto do dono pode ser sua ou de alguém que está com você.',
      },
      otherTrackers: {
        title: 'Se há outros rastreadores',
        description:
          'Rastreadores GPS e tags em silêncio ou fora de alcance não aparecem. Uma tag caseira pode se passar por um dispositivo Apple.',
      },
    },
  },
  finder: {
    waitingForSignal: 'Aguardando o sinal',
    notMeasuring: 'Sem medição',
    chartTitle: 'Sinal · últimos 30 s',
    trends: {
      rising: 'O sinal está ficando mais forte',
      falling: 'O sinal está ficando mais fraco',
      steady: 'O sinal está estável',
      unknown: 'Sem sinal recente',
    },
    instructions:
      'Ande devagar: a linha sobe quando você se aproxima. Verifique bolsas, bolsos e o carro. Metal e corpos enfraquecem o sinal, por isso ele não indica uma distância.',
    adviceTitle: 'Se você achar uma tag que não é sua',
    advice:
      'Mover ou desativar a tag pode alertar o dono e destruir provas. Fotografe-a onde está. Se você se sentir em risco, procure primeiro a polícia ou um serviço de apoio.',
    reportedState: 'Informa',
    address: 'Endereço',
    addressNote:
      'A maioria das tags muda de endereço em intervalos de 15 minutos a 24 horas. Se o sinal não voltar, retorne e repita a varredura.',
  },
};
