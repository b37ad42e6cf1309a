import type { network as english } from '../en/network';
import type { Translation } from '../Translation';

export const network: Translation<typeof english> = {
  title: 'Varredura de rede',
  scan: 'Escanear',
  cancelScan: 'Cancelar varredura',
  unnamedNetwork: 'Rede Wi-Fi',
  ready: 'Pronto para escanear',
  noResult: 'Sem resultado',
  partial: 'Parcial',
  addressCount_one: '{{count}} endereço',
  addressCount_other: '{{count}} endereços',
  deviceCount_one: '{{count}} dispositivo',
  deviceCount_other: '{{count}} dispositivos',
  newCount_one: '{{count}} novo',
  newCount_other: '{{count}} novos',
  goneCount_one: '{{count}} ausente',
  goneCount_other: '{{count}} ausentes',
  goneHeading: 'Ausentes desde a última varredura',
  widerNetwork:
    'Esta rede é maior (/{{prefixLength}}). O Sonda escaneia apenas os 254 endereços próximos a este celular.',
  limits:
    'Dispositivos em repouso, com firewall ou em uma rede de convidados podem não responder. Os nomes e tipos vêm do que cada dispositivo ou o roteador informa.',
  intro: {
    title: 'Veja o que há no seu Wi-Fi',
    message:
      'O Sonda pergunta a cada endereço desta rede se há um dispositivo e como ele se chama. Leva alguns segundos e não usa a internet.',
  },
  progress: {
    label: 'Progresso da varredura',
    starting: 'Iniciando…',
    firstPass: 'Etapa 1 de 3: {{completedCount}} de {{totalCount}} endereços',
    secondPass: 'Etapa 2 de 3: dispositivos em repouso',
    listening: 'Etapa 3 de 3: aguardando os nomes',
  },
  unavailable: {
    notConnected: {
      title: 'Conecte-se ao Wi-Fi para escanear',
      message:
        'O Sonda escaneia apenas a rede Wi-Fi em que este celular está, nunca os dados móveis.',
    },
    noIpv4: {
      title: 'Sem endereço IPv4 neste Wi-Fi',
      message:
        'Esta rede usa apenas IPv6 ou ainda não deu um endereço ao celular. O Sonda só escaneia redes IPv4.',
    },
    noSubnet: {
      title: 'Não há endereços locais para escanear',
      message:
        'Este Wi-Fi dá ao celular um único endereço, sem uma rede local ao redor.',
    },
    unreadable: {
      title: 'Não foi possível ler a conexão',
      message: 'O Android não informou em que rede este celular está.',
    },
  },
  endings: {
    cancelled: {
      title: 'Varredura cancelada',
      message: 'Você parou a varredura antes do fim.',
    },
    backgrounded: {
      title: 'Varredura parada',
      message: 'A varredura para quando você sai do Sonda.',
    },
    wifiLost: {
      title: 'O Wi-Fi caiu',
      message: 'O celular saiu da rede antes do fim da varredura.',
    },
    timedOut: {
      title: 'Tempo esgotado',
      message: 'A varredura chegou ao limite de 20 segundos.',
    },
    vpnBlocked: {
      title: 'Uma VPN bloqueia a varredura',
      message:
        'O Sonda nunca escaneia por uma VPN. Pause-a ou permita que os apps a ignorem e escaneie de novo.',
    },
    accessDenied: {
      title: 'O Android negou o acesso à rede',
      message:
        'Permita que o Sonda use o Wi-Fi e a rede local nas configurações do app e escaneie de novo.',
    },
    failed: {
      title: 'A varredura falhou',
      message: 'O Android informou um erro. Escaneie de novo.',
    },
  },
  allAnswered:
    'Todos os endereços responderam. Um firewall ou o roteador pode estar respondendo por dispositivos que não existem.',
  comparison: {
    none: 'Não há uma varredura completa anterior desta rede para comparar.',
    confirmed: 'Comparada com a varredura de {{date}}.',
    assumed:
      'Comparada com a varredura de {{date}}, que tinha os mesmos endereços. Pode ser outra rede: sem acesso à localização, o Sonda não lê o nome do Wi-Fi.',
  },
  filters: { all: 'Todos', new: 'Novos', trusted: 'Confiáveis' },
  noNewDevices: 'Nenhum dispositivo marcado como novo',
  noTrustedDevices: {
    title: 'Nenhum dispositivo confiável',
    message:
      'Toque em um dispositivo que você conhece e marque-o como confiável.',
  },
  kinds: {
    router: 'Roteador',
    printer: 'Impressora',
    tv: 'TV',
    speaker: 'Caixa de som',
    computer: 'Computador',
    phone: 'Celular ou tablet',
    camera: 'Câmera',
    unknown: 'Dispositivo desconhecido',
  },
  badges: {
    thisPhone: 'Este celular',
    gateway: 'Gateway',
    new: 'Novo',
    gone: 'Ausente',
    trusted: 'Confiável',
  },
  fields: {
    name: 'Nome',
    kind: 'Tipo',
    ip: 'Endereço IP',
    hostname: 'Nome do host',
    model: 'Modelo',
    mac: 'Endereço MAC',
    services: 'Serviços',
  },
  label: {
    field: 'Rótulo',
    tooLong: 'Use no máximo {{maxLength}} caracteres.',
    trustedDescription: 'Você sabe de quem é',
    suggestion: 'Pode ser “{{label}}”. Toque para confirmar.',
    suggestionReason:
      'Só o endereço ou só o nome coincide com um dispositivo que você rotulou.',
    useSuggestion: 'Usar “{{label}}”',
    needsWifiName:
      'Este dispositivo não tem nome, então o Sonda só o mostra como confiável se puder ler o nome do Wi-Fi. Permita a localização e escaneie de novo.',
    openWifi: 'Salvar e configurar',
    saveAgain:
      'Salve outra vez para confirmar que você confia neste dispositivo nesta rede.',
    unverifiedTrust:
      'Não aparece como confiável: este dispositivo não tem nome, e o Sonda não pôde confirmar a rede Wi-Fi.',
  },
  unreadable: {
    notice_one: '{{count}} varredura salva não pode ser lida e não aparece.',
    notice_other:
      '{{count}} varreduras salvas não podem ser lidas e não aparecem.',
    confirm_one: 'Excluir {{count}} varredura ilegível?',
    confirm_other: 'Excluir {{count}} varreduras ilegíveis?',
    irreversible: 'Não é possível desfazer. Suas outras varreduras ficam.',
  },
  saved: {
    title: 'Varreduras salvas',
    scanTitle: 'Varredura salva',
    usage: '{{scanCount}} de {{maxCount}} varreduras salvas',
    deleted: 'Varredura excluída',
    emptyTitle: 'Nenhuma varredura salva',
    emptyMessage: 'Cada varredura é salva aqui quando termina.',
    emptyAction: 'Ir para a varredura',
    notSaved: 'Esta varredura não foi salva.',
    save: 'Salvar varredura',
    limitTitle: 'Substituir a varredura mais antiga?',
    limitMessage:
      'O Sonda guarda {{maxCount}} varreduras. Salvar esta exclui a de {{dates}}.',
    limitConfirm: 'Substituir',
  },
};
