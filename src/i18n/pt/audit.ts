import type { audit as english } from '../en/audit';
import type { Translation } from '../Translation';

export const audit: Translation<typeof english> = {
  title: 'Auditoria',
  run: 'Auditar',
  saveReport: 'Salvar relatório',
  runFailed: 'A auditoria não pôde terminar',
  damaged:
    'Não é possível ler as verificações desta nota porque os dados salvos estão danificados. Repita a auditoria.',
  writeFailed:
    'Não foi possível guardar este resultado, e ele será perdido ao fechar o Sonda. Libere espaço e repita a auditoria.',
  scoreLabel: 'Nota de segurança',
  spokenScore: 'Nota: {{score}} de 100',
  coverage: '{{readCount}} de 9 verificações lidas',
  justNow: 'agora',
  moreToReview: 'Mais {{warnCount}} para revisar',
  headline: {
    stalkerware_one: '{{count}} app coincide com um app espião conhecido',
    stalkerware_other: '{{count}} apps coincidem com apps espiões conhecidos',
    watching_one: '{{count}} app pode estar vigiando este celular',
    watching_other: '{{count}} apps podem estar vigiando este celular',
    untrustedBoot: 'O sistema pode estar modificado',
    partlyRead: 'Nada no que pôde ser lido',
    fail_one: '{{count}} problema grave',
    fail_other: '{{count}} problemas graves',
    warn_one: '{{count}} item para revisar',
    warn_other: '{{count}} itens para revisar',
    unknown_one: '{{count}} item não pôde ser lido',
    unknown_other: '{{count}} itens não puderam ser lidos',
    pass: 'Estes testes não acharam nada',
    nothingRead: 'Nada pôde ser lido',
  },
  notRun: {
    headline: 'Ainda sem auditoria',
    caption: 'Faça uma e veja quem tem poder sobre este celular',
    spokenScore: 'Ainda sem nota',
    overview: 'O que a auditoria verifica',
  },
  groups: {
    findings: 'Para revisar',
    unknown: 'Não foi possível ler',
    passed: 'Aprovadas',
  },
  unknownNotice:
    'Uma verificação que não pôde ser lida não tira pontos, então a nota não diz nada sobre ela.',
  limitsNote:
    'O Sonda lê o que o Android mostra a um app comum neste perfil. Um sistema modificado pode esconder coisas dele.',
  whatToDo: 'O que fazer',
  showEvidence: 'Ver evidências',
  hideEvidence: 'Ocultar evidências',
  showMore: 'Ver mais ({{remainingCount}})',
  missing: {
    absent: 'não informado',
    denied: 'negado',
    error: 'a leitura falhou',
    timeout: 'sem resposta a tempo',
  },
  checks: {
    admin: {
      title: 'Apps de administração',
      question: 'Algum app pode bloquear ou apagar o celular?',
      explanation:
        'Um app de administração pode bloquear a tela, apagar o celular e impedir que seja desinstalado. O e-mail do trabalho e os localizadores costumam pedir isso.',
      findingAdvice:
        'Desative os que você não reconhece. Se acha que alguém vigia você, procure ajuda antes: desativar pode alertar essa pessoa e destruir provas.',
      unknownAdvice:
        'Confira os apps de administração nas configurações do Android.',
    },
    overlay: {
      title: 'Sobrepor a outros apps',
      question: 'Algum app pode cobrir sua tela?',
      explanation:
        'Um app que aparece sobre os outros pode mostrar balões de conversa, mas também esconder o que você toca ou imitar uma tela de login.',
      findingAdvice:
        'Desative “Sobrepor a outros apps” em cada app que não precisa disso.',
      unknownAdvice:
        'Confira “Sobrepor a outros apps” nas configurações do Android.',
    },
    hidden: {
      title: 'Apps ocultos',
      question: 'Há algum app instalado sem ícone?',
      explanation:
        'Um app sem ícone, ou que se passa por parte do sistema, passa despercebido, por isso o Sonda lista todos. Teclados e complementos muitas vezes não têm ícone.',
      findingAdvice:
        'Abra cada app que você não reconhece e veja de onde veio e o que pode fazer. Remover um app espião pode alertar quem o instalou e destruir provas.',
      unknownAdvice:
        'Confira a lista completa de apps nas configurações do Android.',
    },
    bootloader: {
      title: 'Bootloader',
      question: 'Outro software pode iniciar este celular?',
      explanation:
        'Um bootloader bloqueado só inicia software assinado. Este é o estado que o sistema declara, e ferramentas de root podem alterá-lo.',
      findingAdvice:
        'Se não foi você quem mudou o sistema, peça para reinstalar o software do fabricante antes de confiar neste celular. Bloquear o bootloader apaga todos os dados.',
      unknownAdvice:
        'Reinicie o celular. A maioria mostra um aviso antes do logotipo quando o bootloader está desbloqueado.',
    },
    mdm: {
      title: 'Gestão do dispositivo',
      question: 'Uma empresa ou um responsável o gerencia?',
      explanation:
        'Uma empresa, uma escola ou um controle parental pode impor regras, instalar apps e ver alguma atividade na parte do celular que gerencia.',
      findingAdvice:
        'Se você já esperava, pergunte o que o gestor pode ver. Se vai comprar este celular, peça ao vendedor que remova a gestão antes: ela pode continuar após a redefinição.',
      unknownAdvice:
        'Procure nas configurações do Android uma conta de trabalho, uma aba Trabalho ou um aviso de que o celular é gerenciado.',
    },
    encryption: {
      title: 'Criptografia',
      question: 'Os dados salvos têm criptografia?',
      explanation:
        'A criptografia impede que alguém com o celular, mas sem o seu bloqueio de tela, leia seus arquivos.',
      findingAdvice:
        'Defina um PIN ou uma senha e ative a criptografia e a inicialização protegida nas configurações de segurança, se o celular as oferecer.',
      unknownAdvice:
        'Procure “Criptografia” nas configurações de segurança do Android.',
    },
    selinux: {
      title: 'SELinux',
      question: 'O sistema mantém os apps isolados?',
      explanation:
        'O SELinux limita o que cada app e serviço do sistema alcança. No modo restrito, ele também nega ao Sonda seu arquivo de estado, e essa recusa conta como evidência.',
      findingAdvice:
        'Os celulares saem de fábrica com o SELinux restrito, então este sistema deve ter sido alterado. Nenhuma configuração o restaura: reinstale o software do fabricante.',
      unknownAdvice:
        'O Android não tem configuração para isso. Em um computador, “adb shell getenforce” mostra o modo.',
    },
    usbDebug: {
      title: 'Depuração USB',
      question: 'Um computador pode controlar este celular?',
      explanation:
        'Com a depuração ativa, um computador já autorizado pode instalar apps, copiar arquivos e controlar a tela, por cabo ou por Wi-Fi.',
      findingAdvice:
        'Se você não a usa, desative a depuração USB e por Wi-Fi nas opções do desenvolvedor e revogue ali as autorizações.',
      unknownAdvice:
        'Veja a depuração nas opções do desenvolvedor. Se as configurações não têm essa página, o normal é que esteja desativada.',
    },
    root: {
      title: 'Acesso root',
      question: 'Há sinais de root?',
      explanation:
        'O root permite que um app ignore as proteções do Android. Esta verificação é heurística: procura um programa “su”, um sistema gravável, chaves de teste e gerenciadores de root. O root pode ser ocultado, e um sinal não é prova.',
      findingAdvice:
        'Se não foi você quem fez o root, troque suas senhas em outro dispositivo e peça para reinstalar o software do fabricante.',
      unknownAdvice:
        'Repita a auditoria e veja a verificação do bootloader: o root costuma exigir que ele esteja desbloqueado.',
    },
  },
  advice: {
    pass: 'Esta verificação não pede nenhuma ação.',
    incompleteAppList:
      'Abra a aba Apps, siga o aviso sobre a lista incompleta e repita a auditoria.',
    explainedHiddenApps:
      'Provavelmente nada: a maioria dos celulares tem apps assim. Abra um app acima para ver de onde veio e o que pode fazer.',
    bootCustomKey:
      'É o esperado se você instalou outro sistema. Se não, descubra quem instalou.',
    workProfile:
      'O Android não diz ao Sonda quem gerencia o perfil de trabalho. Nas configurações do Android, veja os apps de administração ou a aba Trabalho das suas contas.',
    testKeys:
      'Alguns celulares sem root vêm com chaves de teste. Veja a verificação do bootloader e peça ao fabricante uma versão oficial.',
  },
  sideloaded: 'Instalado de um arquivo',
  appNotes: {
    system: 'Parte do sistema, listado só como informação',
    unlisted: 'Não está na lista de apps que o Android deu ao Sonda',
    keyboard: 'Um teclado, que muitas vezes não tem ícone',
    wallpaper: 'Um plano de fundo animado, que muitas vezes não tem ícone',
    widget: 'Um widget, que muitas vezes não tem ícone',
    playService:
      'Um serviço que o Google Play instala sozinho na maioria dos celulares',
    makerApp: 'Assinado pelo fabricante do sistema deste celular',
    disabledApp: 'O app está desativado e não pode ser executado',
    disabledIcon: 'Tem ícone, mas ele está desativado',
    misplacedSystemApp:
      'Marcado como app do sistema, mas guardado com os do usuário',
    deviceOwner: 'Gerencia todo o celular',
    profileOwner: 'Gerencia este perfil',
  },
  reasons: {
    absent: 'Este celular não informa isso',
    denied: 'O Android negou o dado ao Sonda',
    error: 'A leitura falhou',
    timeout: 'O Android não respondeu a tempo',
    unrecognizedValue: 'O Android não deu uma resposta clara',
    incompleteAppList: 'A lista de apps parece incompleta',
    unverifiedAppList:
      'O Sonda não pôde confirmar que a lista de apps está completa',
    unreadApps: 'Não foi possível ler alguns apps',
    userAdmins_one: '{{count}} app pode bloquear ou apagar este celular',
    userAdmins_other: '{{count}} apps podem bloquear ou apagar este celular',
    systemAdminsOnly: 'Só apps do sistema administram',
    noAdmins: 'Nenhum app administra o celular',
    userOverlays_one: '{{count}} app pode cobrir sua tela',
    userOverlays_other: '{{count}} apps podem cobrir sua tela',
    noUserOverlays: 'Nenhum app do usuário tem esta permissão',
    hiddenApps_one: '{{count}} app fica fora de vista',
    hiddenApps_other: '{{count}} apps ficam fora de vista',
    explainedHiddenApps_one:
      '{{count}} app não tem ícone, o que é comum nesse tipo',
    explainedHiddenApps_other:
      '{{count}} apps não têm ícone, o que é comum nesses tipos',
    noHiddenApps: 'Todos os apps do usuário têm ícone',
    bootUnlocked: 'Desbloqueado: qualquer software pode iniciar o celular',
    bootContradictory:
      'Tratado como desbloqueado: o sistema informa os dois estados',
    bootCorrupt: 'O sistema falhou na verificação ao iniciar',
    bootCustomKey: 'Bloqueado com chave própria, não a do fabricante',
    bootLocked: 'Bloqueado: só inicia software assinado',
    deviceOwner: 'Um app gerencia todo o celular',
    profileOwner: 'Um app gerencia este perfil',
    organizationOwned: 'Este celular pertence a uma organização',
    workProfile: 'Este celular tem um perfil de trabalho',
    unidentifiedProfile: 'Há outro perfil, e o Android não diz de que tipo',
    personalProfilesOnly:
      'Nenhum gestor encontrado. Perfil clonado ou privado não conta',
    notManaged: 'Nenhum gestor ou perfil de trabalho encontrado',
    notEncrypted: 'Os dados salvos não têm criptografia',
    defaultKey: 'Com criptografia, mas sem a sua senha',
    encrypted: 'Os dados salvos têm criptografia',
    selinuxPermissive: 'Permissivo: as regras não são aplicadas',
    selinuxEnforcing: 'Restrito: as regras são aplicadas',
    selinuxReadRefused: 'Restrito: negou acesso ao Sonda, como esperado',
    usbDebuggingOn: 'A depuração USB está ativada',
    wirelessDebuggingOn: 'A depuração por Wi-Fi está ativada',
    usbAndWirelessDebuggingOn: 'As depurações USB e por Wi-Fi estão ativadas',
    debuggingServiceRunning:
      'O serviço de depuração está em execução, então ela pode estar ativada',
    debuggingMasked: 'O Android pode estar ocultando esta opção',
    developerOptionsOnly: 'Desativada, com as opções do desenvolvedor ativas',
    debuggingOff: 'A depuração USB está desativada',
    suBinary: 'Root provável: há um programa “su”',
    writableSystem: 'Root provável: é possível gravar no sistema',
    rootManager: 'Root possível: há um gerenciador de root instalado',
    testKeys: 'Root possível: o sistema é assinado com chaves de teste',
    noRootSigns: 'Nenhum sinal encontrado',
  },
};
