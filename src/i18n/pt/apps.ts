import type { apps as english } from '../en/apps';
import type { Translation } from '../Translation';

export const apps: Translation<typeof english> = {
  title: 'Aplicativos',
  searchPlaceholder: 'Buscar nome ou pacote',
  progress: 'Lendo detalhes dos apps: {{percent}}',
  scope: {
    all: 'Todos',
    user: 'Usuário',
    system: 'Sistema',
  },
  sort: {
    name: 'Nome',
    installedAt: 'Instalação',
    updatedAt: 'Atualização',
    size: 'Tamanho',
    reverse: 'Inverter ordem',
  },
  badge: {
    admin: 'Admin',
    overlay: 'Sobreposição',
    hidden: 'Oculto',
    disabled: 'Desativado',
    system: 'Sistema',
  },
  notice: {
    shortList:
      'Esta lista parece curta. O Android pode estar ocultando alguns apps do Sonda.',
    vendorPermission:
      'Esta lista parece curta. O fabricante oculta os apps até o Sonda receber mais uma permissão.',
    unverified:
      'O Sonda não conseguiu confirmar que esta lista tem todos os apps.',
    unreadApps_one:
      'O Sonda não conseguiu verificar este filtro em {{formattedCount}} app, que ficou de fora.',
    unreadApps_other:
      'O Sonda não conseguiu verificar este filtro em {{formattedCount}} apps, que ficaram de fora.',
    apkSizes:
      'Os tamanhos contam só os arquivos de instalação (APK). Com acesso ao uso, incluem os dados e o cache.',
    allowUsageAccess: 'Permitir acesso ao uso',
  },
  noMatches: {
    title: 'Nenhum app encontrado',
    message: 'Confira o que você digitou ou procure em todos os apps.',
    action: 'Mostrar todos os apps',
  },
  failure: {
    listTitle: 'Não foi possível ler a lista de apps',
    appTitle: 'Não foi possível ler este app',
    absent: 'Este celular não forneceu nenhuma informação.',
    denied: 'O Android recusou o pedido do Sonda.',
    error: 'O Android respondeu com um erro.',
    timeout: 'O Android demorou demais para responder.',
  },
  installer: {
    transfer: 'Restaurado pelo {{sourceName}}',
    file: 'Instalado de um arquivo',
    adb: 'Instalado por um computador (adb)',
    system: 'Veio com o celular',
    otherApp: 'Instalado por {{packageName}}',
    unrecorded: 'Sem instalador registrado',
  },
  detail: {
    title: 'Detalhes do app',
    openSettings: 'Configurações do app',
    share: 'Compartilhar relatório',
    reportTitle: 'Relatório de app do Sonda',
    removed: {
      title: 'Este app não está mais instalado',
      message:
        'O Android não encontra {{packageName}} neste perfil. Ele foi removido ou pertence a outro perfil.',
      action: 'Voltar à tela anterior',
    },
    versionBadge: 'Versão {{version}}',
  },
  kind: {
    user: 'App do usuário',
    system: 'App do sistema',
    updatedSystem: 'App do sistema atualizado',
    unknown: 'App',
  },
  trait: {
    admin: {
      title: 'Administrador do dispositivo',
      message: 'Pode ser capaz de bloquear ou apagar este celular.',
    },
    overlay: {
      title: 'Aparece sobre outros apps',
      message: 'Pode cobrir o que outro app mostra.',
    },
    noLauncher: {
      title: 'Sem ícone na lista de apps',
      message:
        'É comum em teclados, papéis de parede e serviços, mas também serve para passar despercebido.',
    },
    launcherDisabled: {
      title: 'O ícone está desativado',
      message: 'Tem um ícone para a lista de apps, mas ele não aparece.',
    },
    misplacedSystem: {
      title: 'App do sistema na área do usuário',
      message:
        'Está marcado como parte do sistema, mas fica junto dos seus apps.',
    },
    disabled: {
      title: 'Desativado',
      message: 'Não funciona até ser ativado de novo.',
    },
  },
  section: {
    traits: 'Vale saber',
    package: 'Pacote',
    installation: 'Instalação',
    storage: 'Armazenamento',
    components: 'Componentes',
    signing: 'Certificado de assinatura',
    flags: 'Indicadores',
  },
  field: {
    packageName: 'Nome do pacote',
    version: 'Versão',
    versionCode: 'Código da versão',
    targetSdk: 'Feito para (SDK de destino)',
    minSdk: 'Funciona desde (SDK mínimo)',
    installer: 'Origem',
    installedAt: 'Instalado',
    updatedAt: 'Última atualização',
    sourceDir: 'Local',
    uid: 'ID de usuário',
    size: 'Tamanho',
    appBytes: 'App',
    dataBytes: 'Dados',
    cacheBytes: 'Cache',
    activities: 'Telas (atividades)',
    services: 'Serviços',
    receivers: 'Receptores de transmissão',
    providers: 'Provedores de conteúdo',
    signer: 'SHA-256',
    pastSigner: 'Chave anterior (SHA-256)',
  },
  note: {
    apkSize:
      'Só os arquivos de instalação (APK). Contar dados e cache exige acesso ao uso.',
    claimedStore:
      'Consta como vindo de {{storeName}}, mas essa loja não fez a instalação.',
    legacyGrants:
      'Este app é anterior ao Android 6, então as permissões constam como concedidas mesmo que você as tenha desativado.',
  },
  flag: {
    admin: 'Administrador do dispositivo',
    overlay: 'Aparece sobre outros apps',
    hidden: 'Oculto',
    enabled: 'Ativado',
    system: 'Parte do sistema',
    updatedSystem: 'App do sistema atualizado',
    debuggable: 'Depurável',
    allowBackup: 'Permite backup',
    cleartextTraffic: 'Permite tráfego sem criptografia',
    persistent: 'Sempre em execução',
    testOnly: 'Versão de teste',
    externalStorage: 'No armazenamento externo',
    largeHeap: 'Pede memória extra',
    stopped: 'Parado ou nunca aberto',
    suspended: 'Pausado',
  },
};
