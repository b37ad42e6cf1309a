import type { watch as english } from '../en/watch';
import type { Translation } from '../Translation';
import { watchIndicatorList } from './watchIndicatorList';
import { watchPowers } from './watchPowers';

export const watch: Translation<typeof english> = {
  title: 'Quem pode vigiar',
  description: 'Apps que podem ver sua tela, mensagens ou localização',
  reading: 'Lendo os apps de novo…',
  hero: {
    label: 'Agora',
    caption_one: 'O Sonda examinou {{count}} app deste perfil',
    caption_other: 'O Sonda examinou {{appCount}} apps deste perfil',
  },
  unread: {
    title: 'Não foi possível ler os apps',
    message:
      '{{cause}}. O Sonda não pode dizer quem pode vigiar. Cada cartão ainda leva à sua página nas configurações do Android.',
    partial:
      'O Android não informou tudo ao Sonda, então pode faltar algum app aqui. Compare com a página nas configurações do Android.',
  },
  powersLabel: 'Apps que podem',
  tile: {
    flagged: '{{flaggedCount}} a conferir',
    typingNote: 'Os que leem a tela também',
    systemApps_one: '{{count}} é do sistema',
    systemApps_other: '{{count}} são do sistema',
    incomplete: 'Podem faltar apps',
  },
  powers: watchPowers,
  grants: {
    accessibility: 'Serviço de acessibilidade',
    assistant: 'Assistente padrão',
    notificationListener: 'Acesso a notificações',
    keyboard: 'Teclado ativado',
    defaultSms: 'App de SMS padrão',
    defaultDialer: 'App de telefone padrão',
    sms: 'Permissão de SMS',
    callLog: 'Permissão de registro de chamadas',
    backgroundLocation: 'Permissão de localização, o tempo todo',
    microphone: 'Permissão de microfone',
    camera: 'Permissão de câmera',
    allFiles: 'Acesso a todos os arquivos',
    legacyStorage: 'Permissão de armazenamento',
    installApps: 'Instalar apps desconhecidos',
    usageAccess: 'Acesso ao uso',
  },
  holders: {
    userApps: 'Apps instalados',
    systemApps: 'Parte do sistema',
    unlisted: 'Citados pelo Android, mas fora da lista de apps',
    emptyTitle: 'Nenhum app tem este acesso',
    emptyMessage: 'O Sonda lê de novo sempre que você volta.',
  },
  flagged: {
    label: 'Vale conferir',
    severity: { fail: 'Confira isto primeiro', warn: 'Vale conferir' },
    powersLabel: 'Ele pode',
    review: 'Revisar o acesso',
    caveat:
      'Estes sinais não são prova. Se você instalou este app e sabe por que ele precisa desse acesso, talvez não haja nada a fazer. O Android também registra como arquivos algumas instalações do F-Droid e de lojas parecidas.',
  },
  reasons: {
    fromFile: 'Instalado de um arquivo',
    unknownSource: 'Não foi instalado por uma loja que o Sonda conheça',
    noIcon: 'Não tem ícone',
    imitatesSystem: 'Pelo nome parece ser do sistema, mas não é',
    severalPowers: 'Reúne vários poderes sensíveis',
  },
  match: {
    both: 'Indício forte: o certificado de assinatura e o nome do pacote constam como {{families}}.',
    certificate:
      'Indício forte: o certificado de assinatura consta como {{families}}.',
    name: 'Possível indício: só o nome do pacote consta como {{families}}. Um app sem relação pode ter o mesmo nome.',
    stalkerware: 'A lista o classifica como app espião.',
    watchware:
      'A lista o classifica como um app de supervisão que não se esconde.',
  },
  removal: {
    title: 'Antes de mudar qualquer coisa',
    message:
      'Remover um app ou desativar o acesso dele pode alertar quem o instalou e destruir provas. Se isso puder colocar você em risco, fale antes, de outro dispositivo, com um serviço de apoio a vítimas de violência ou com alguém de confiança.',
  },
  access: {
    title: 'Acesso do app',
    installedOn: 'Instalado em {{date}}',
    grantsLabel: 'O que ele pode fazer agora',
    grantsHint: 'Cada linha abre sua página nas configurações do Android.',
    none: 'Ele não tem nenhum dos poderes que o Sonda procura.',
    incomplete: 'Parte do acesso não pôde ser lida, então ele pode ter mais.',
    admin: 'É um app de administração',
    adminDescription: 'Não pode ser desinstalado enquanto isso estiver ativo',
    details: 'Detalhes do app',
    detailsDescription: 'Origem, assinatura e todas as permissões',
    removedTitle: 'Este app não está instalado',
    removedMessage:
      'Se ele vigiava você, troque suas senhas em outro dispositivo.',
    unreadTitle: 'Não foi possível ler este app',
  },
  limits: {
    label: 'O que o Sonda não pode ver',
    accounts: {
      title: 'Contas em comum',
      advice:
        'Quem sabe sua senha do Google ou do e-mail pode ver suas mensagens, fotos e backups. Confira os dispositivos conectados a cada conta.',
    },
    locationSharing: {
      title: 'Localização compartilhada',
      advice:
        'Mapas, apps de família e localizadores podem compartilhar onde você está. Confira dentro de cada um.',
    },
    linkedDevices: {
      title: 'Conversas em outros dispositivos',
      advice:
        'WhatsApp, Signal e Telegram podem estar abertos no dispositivo de outra pessoa. Procure “Dispositivos conectados” ou “Dispositivos” em cada um.',
    },
    profiles: {
      title: 'Outros perfis',
      advice:
        'O Sonda não vê os apps de um perfil de trabalho, um espaço privado, uma pasta segura ou outro usuário.',
    },
  },
  list: watchIndicatorList,
  openList: 'Abrir a lista',
  apk: {
    title: 'Busca por app espião',
    noList:
      'Nenhuma lista foi adicionada, então este arquivo não foi comparado.',
    noMatch:
      'O nome do pacote e a assinatura não estão na lista, que só tem apps espiões conhecidos.',
    noSigner:
      'O nome do pacote não está na lista. Nenhuma assinatura foi lida, então ela não foi comparada.',
  },
  findingsLabel: 'Além da nota',
  findingsNote: 'Estes resultados não mudam a nota.',
  toolsLabel: 'Veja mais a fundo',
  tagsDescription: 'AirTags e similares perto de você',
  listIsNewer:
    'Uma lista de apps espiões foi adicionada depois desta auditoria. Repita a auditoria para usá-la.',
  findings: {
    watchers: {
      title: 'Sinais de vigilância',
      explanation:
        'O Sonda procura apps que podem vigiar você e que também vieram de um arquivo, se escondem, se passam pelo sistema ou reúnem vários poderes.',
      advice:
        'Abra “Quem pode vigiar” para ver o acesso de cada app antes de mudar qualquer coisa.',
    },
    stalkerware: {
      title: 'Apps espiões conhecidos',
      explanation:
        'O Sonda compara o nome do pacote e o certificado de assinatura de cada app com a lista pública da Echap. Apps espiões novos não constam nela.',
      advice:
        'Abra a lista para importar uma cópia recente e ver se algum app consta nela.',
    },
    screenLock: {
      title: 'Bloqueio de tela',
      explanation:
        'A maioria dos apps espiões é instalada por alguém que fica alguns minutos com o celular desbloqueado.',
      advice:
        'Use um PIN ou uma senha que ninguém mais saiba, e confira quais digitais e rostos desbloqueiam o celular. Quem o usa hoje vai perceber.',
    },
    securityPatch: {
      title: 'Atualização de segurança',
      explanation:
        'As atualizações fecham brechas conhecidas. Esta é a data que o sistema declara.',
      advice:
        'Procure uma atualização do sistema. Se não houver, o fabricante pode ter encerrado o suporte a este celular.',
    },
    userCertificates: {
      title: 'Autoridades de certificação adicionadas',
      explanation:
        'O dono de uma autoridade adicionada pode ler parte do tráfego criptografado que passa pela rede dele. Empresas, escolas e bloqueadores de anúncios as adicionam.',
      advice:
        'Veja a guia Usuário de Credenciais confiáveis. Quem adicionou uma pode perceber se você a remover, então descubra antes quem foi.',
    },
    proxy: {
      title: 'Proxy',
      explanation:
        'Um proxy vê quais sites o celular acessa. Redes de trabalho e de escolas costumam usar um. O Sonda só vê o proxy da rede atual.',
      advice:
        'Veja o proxy nas opções avançadas da sua rede Wi-Fi e pergunte quem o administra. Nos dados móveis, costuma ser o da operadora.',
    },
    vpn: {
      title: 'VPN',
      explanation:
        'Um app de VPN vê quais sites o celular acessa. O Android não diz ao Sonda qual é o app, e uma VPN pode se esconder do Sonda.',
      advice:
        'Se você usa uma VPN, não há nada a fazer. Se não usa, as configurações de VPN do Android mostram qual app mantém uma ativa.',
    },
    attestation: {
      title: 'O que o hardware diz',
      explanation:
        'O hardware de segurança mantém o próprio registro de como o celular iniciou. Ferramentas de root enganam a verificação do bootloader com mais facilidade do que esse registro. A data é a da sua última consulta.',
      advice:
        'Se não foi você quem mudou o sistema, peça para reinstalar o software do fabricante antes de confiar neste celular.',
    },
  },
  details: {
    absent: 'Este celular não informa isso',
    denied: 'O Android negou o dado ao Sonda',
    error: 'A leitura falhou',
    timeout: 'O Android não respondeu a tempo',
    incompleteAppList: 'A lista de apps pode estar incompleta',
    unreadApps: 'Algumas assinaturas não puderam ser lidas',
    flaggedApps_one: 'Vale conferir {{count}} app',
    flaggedApps_other: 'Vale conferir {{count}} apps',
    unreadAccess: 'Alguns acessos não puderam ser lidos',
    noFlaggedApps: 'Nenhum app chama a atenção',
    strongMatch_one: '{{count}} app coincide com um app espião conhecido',
    strongMatch_other: '{{count}} apps coincidem com apps espiões conhecidos',
    possibleMatch_one: '{{count}} possível indício, só pelo nome',
    possibleMatch_other: '{{count}} possíveis indícios, só pelo nome',
    overtMatch_one: '{{count}} app de supervisão conhecido',
    overtMatch_other: '{{count}} apps de supervisão conhecidos',
    noList: 'Não verificado: a lista de apps espiões não foi adicionada',
    noMatch: 'Nenhum app instalado coincide com a lista',
    noScreenLock: 'Sem bloqueio: quem pegar o celular pode abri-lo',
    screenLockSet: 'Há um PIN, um padrão ou uma senha',
    patchOld_one: '{{count}} mês sem atualização de segurança',
    patchOld_other: '{{count}} meses sem atualização de segurança',
    patchRecent_one: 'De {{count}} mês atrás',
    patchRecent_other: 'De {{count}} meses atrás',
    patchCurrent: 'De menos de um mês atrás',
    patchInFuture: 'Com data futura: o relógio do celular pode estar errado',
    patchInvalid: 'O Android não deu uma data válida',
    userCertificates_one: '{{count}} autoridade foi adicionada a este celular',
    userCertificates_other:
      '{{count}} autoridades foram adicionadas a este celular',
    noUserCertificates: 'Nenhuma foi adicionada',
    proxySet: 'O tráfego da web passa por um proxy',
    noProxy: 'Sem proxy nesta rede',
    vpnActive: 'Há uma VPN ativa',
    noNetwork: 'Não pode ser lido sem conexão',
    noVpn: 'Nenhuma VPN encontrada',
    untrustedBoot: 'Informou um sistema sem bloqueio ou alterado',
  },
  changes: {
    label: 'O que mudou',
    appsLabel: 'Mudanças nos apps',
    since: 'Desde a auditoria de {{date}}',
    count_one: '{{count}} mudança nos seus apps',
    count_other: '{{count}} mudanças nos seus apps',
    none: 'Nenhuma mudança encontrada em apps, poderes ou assinaturas',
    incomplete:
      'Alguns dados não foram lidos nas duas vezes, então pode faltar alguma mudança.',
    noInventory:
      'Um destes relatórios não guarda os apps instalados, então os apps não podem ser comparados.',
    kinds: {
      signerChanged: 'Agora com a assinatura de outro autor',
      powersGained: 'Com mais poderes',
      powersLost: 'Com menos poderes',
      added: 'Adicionados',
      removed: 'Removidos',
      signerRotated: 'Nova chave de assinatura, aprovada pela anterior',
    },
  },
};
