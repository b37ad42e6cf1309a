import type { apk as english } from '../en/apk';
import type { Translation } from '../Translation';
import { apkFindings } from './apkFindings';

export const apk: Translation<typeof english> = {
  unnamedFile: 'Arquivo sem nome',
  explorer: {
    title: 'Explorador de arquivos',
    pickFiles: 'Escolher arquivos',
    pickDirectory: 'Escolher pasta',
    pickFailed: 'Não foi possível abrir o seletor de arquivos',
    introLabel: 'Arquivos APK',
    introHeadline: 'Conheça um arquivo antes de instalar',
    introCaption: 'Veja o que é, quem o assinou e o que mudaria neste celular.',
    downloadHint:
      'O Android não deixa os apps escolherem a pasta Download. Use “Escolher arquivos” para abrir os que estão nela.',
    search: 'Buscar por nome',
    fileCount_one: '{{total}} arquivo',
    fileCount_other: '{{total}} arquivos',
    listing: 'Procurando na pasta…',
    cancelled: 'Interrompido antes do fim. Pode haver mais.',
    skipped_one: 'Não foi possível ler {{total}} pasta.',
    skipped_other: 'Não foi possível ler {{total}} pastas.',
    bundleSummary_one: 'Conjunto de {{total}} APK',
    bundleSummary_other: 'Conjunto de {{total}} APKs',
    emptyTitle: 'Nenhum arquivo APK encontrado',
    emptyMessage:
      'O Sonda procura nomes terminados em .apk, .apks, .xapk ou .apkm. Use “Escolher arquivos” para abrir qualquer outro.',
    failedTitle: 'Não foi possível ler esta pasta',
    failedMessage:
      'O Android não listou os arquivos. Tente de novo ou escolha a pasta outra vez.',
  },
  noMatches: {
    title: 'Nenhum resultado',
    message: 'Confira o que você digitou ou limpe a busca.',
  },
  invalid: {
    title: 'Não é um APK válido',
    empty: 'O arquivo está vazio. Baixe-o de novo.',
    notZip: 'É outro tipo de arquivo: todo APK é um arquivo zip, e este não é.',
    truncated:
      'O arquivo está incompleto, como quando um download é interrompido. Baixe-o de novo.',
    damagedZip: 'O arquivo está danificado. Baixe-o de novo.',
    duplicateEntry:
      'Ele contém dois arquivos com o mesmo nome, o que o Android recusa.',
    noManifest:
      'É um arquivo zip, mas não contém nenhum app: falta o AndroidManifest.xml.',
    damagedManifest:
      'A parte que descreve o app, AndroidManifest.xml, está danificada.',
    appBundle:
      'É um Android App Bundle (.aab), a partir do qual uma loja gera os APKs. Celulares não conseguem instalá-lo.',
    severalApps:
      'O arquivo contém vários apps diferentes. Extraia-o e escolha cada APK.',
    noBaseApk:
      'O conjunto contém partes de um app, mas o Sonda não encontrou o APK base.',
    sizeLimit:
      'Uma das partes é muito maior do que em qualquer app real, então o Sonda parou de ler.',
    countLimit:
      'Ele lista muito mais itens do que qualquer app real, então o Sonda parou de ler.',
    nestingLimit:
      'O conteúdo tem mais níveis do que o de qualquer app real, então o Sonda parou de ler.',
  },
  unreadable: {
    title: 'Não foi possível ler este arquivo',
    absent: 'O arquivo não está mais lá. Talvez tenha sido movido ou excluído.',
    denied: 'O Android não deixou o Sonda abri-lo. Escolha o arquivo de novo.',
    error:
      'O Android informou um erro na leitura. O arquivo pode estar intacto.',
    timeout:
      'Demorou demais para abrir. Se estiver na nuvem, baixe-o primeiro.',
    noSpace:
      'Não há espaço suficiente para extraí-lo. Libere espaço e tente de novo.',
    sizeExceeded: 'É grande demais para extrair.',
    cancelled: 'A leitura foi cancelada.',
  },
  detail: {
    title: 'Arquivo APK',
    unpackingTitle: 'Extraindo…',
    unpackingMessage:
      'O Sonda precisa de uma cópia temporária para ler este arquivo e a exclui depois.',
  },
  impact: {
    label: 'O que a instalação faria',
    versionChange: {
      newApp: 'App novo',
      update: 'Atualização',
      sameVersion: 'Mesma versão',
      downgrade: 'Versão anterior',
      unknown: 'Não foi possível comparar',
    },
    caption: {
      newApp: 'Este app não está instalado neste perfil.',
      update: 'De {{installedVersion}} para {{fileVersion}}',
      sameVersion: 'A versão {{installedVersion}} já está instalada.',
      downgrade: 'De {{installedVersion}} voltaria para {{fileVersion}}',
      unknown:
        'O Android não informou se este app está instalado nem em qual versão.',
    },
    refused: 'Instalação improvável',
    refusedCaption:
      'O Android provavelmente recusaria este arquivo, como explicado abaixo.',
    addedCount_one: '{{total}} permissão a mais',
    addedCount_other: '{{total}} permissões a mais',
    removedCount_one: '{{total}} permissão a menos',
    removedCount_other: '{{total}} permissões a menos',
    samePermissions: 'Mesmas permissões',
    added: 'Permissões adicionadas',
    removed: 'Permissões removidas',
  },
  findings: apkFindings,
  install: {
    action: 'Instalar',
    question: 'Enviar este arquivo ao instalador?',
    message:
      'O instalador do Android abre em seguida e pergunta de novo antes de instalar qualquer coisa.',
    consentNeeded:
      'Antes, o Android vai pedir que você permita instalações pelo Sonda.',
    confirm: 'Abrir instalador',
    fileChanged: 'O arquivo mudou desde que o Sonda o leu. Abra-o de novo.',
    noSpace: 'Não há espaço suficiente para preparar este arquivo.',
  },
  signature: {
    title: 'Assinatura',
    check: 'Verificação do Android',
    status: {
      pending: 'Verificando…',
      verified: 'Verificada',
      notChecked: 'Não verificada',
      failed: 'Não é válida',
    },
    explanation: {
      pending:
        'Até o Android verificar, o arquivo apenas declara seu signatário.',
      verified:
        'O Android confirmou que esta chave assinou o app. Isso não diz quem tem a chave.',
      notChecked:
        'O Android não verificou este arquivo, então ele apenas declara seu signatário.',
      failed:
        'O Android rejeita a assinatura, então o signatário é só uma declaração.',
    },
    unsigned: 'Este arquivo não está assinado, então nada mostra quem o fez.',
    unreadable:
      'O arquivo tem uma assinatura, mas o Sonda não conseguiu ler nela um signatário para este celular.',
    signer: 'Signatário',
    claimedSigner: 'Signatário declarado',
    signerNote:
      'Qualquer um pode escrever qualquer nome aqui. Só a impressão digital identifica a chave.',
    sha256: 'SHA-256 do certificado',
    validFrom: 'Válido desde',
    validUntil: 'Válido até',
    earlierKey: 'Chave anterior',
    schemes: 'Esquemas de assinatura',
    compare: 'Comparar com uma impressão digital SHA-256',
    match: {
      empty: 'Cole a impressão digital que o desenvolvedor publica.',
      invalid: 'Uma impressão digital SHA-256 tem 64 caracteres, 0–9 e A–F.',
      signer: 'Confere com o signatário',
      claimedSigner: 'Confere com o signatário declarado',
      earlierKey: 'Confere com uma chave anterior que o arquivo indica',
      none: 'Não confere',
    },
  },
  roles: {
    title: 'Se você permitir, pode virar',
    deviceAdmin: 'Administrador do dispositivo',
    accessibilityService: 'Serviço de acessibilidade',
    notificationListener: 'Leitor de notificações',
    risk: {
      deviceAdmin: 'Poderia bloquear ou apagar este celular.',
      accessibilityService: 'Poderia ler a tela e tocar por você.',
      notificationListener: 'Poderia ler suas notificações.',
    },
  },
  components: {
    title: 'Componentes',
    activity: 'Atividades',
    service: 'Serviços',
    receiver: 'Receptores',
    provider: 'Provedores',
    exportedCount: 'Exporta {{exported}} de {{total}}',
    exported: 'Exportado',
    exportUnknown: 'Talvez exportado',
    requires: 'Exige {{permission}}',
  },
  fields: {
    title: 'Detalhes',
    packageName: 'Pacote',
    versionName: 'Versão',
    versionCode: 'Código da versão',
    minSdk: 'SDK mínimo',
    targetSdk: 'SDK de destino',
    notDeclared: 'Não declarado',
    splitName: 'APK dividido',
    abis: 'Código nativo',
    debuggable: 'Depurável',
    cleartext: 'Permite tráfego sem criptografia',
    cleartextConfigured: 'Conforme as regras do app',
    fileName: 'Arquivo',
    fileSize: 'Tamanho',
  },
  bundle: {
    title: 'Conjunto',
    notice:
      'Este é um conjunto de APKs, e o Sonda mostra o APK base; os demais podem adicionar componentes. O Sonda não instala conjuntos nem pede a verificação das assinaturas deles.',
    base: 'APK base',
    splitCount_one: '{{total}} APK dividido',
    splitCount_other: '{{total}} APKs divididos',
  },
  run: {
    title: 'Execução personalizada',
    description: 'Abra a tela que você escolher de um app instalado',
    searchApps: 'Buscar nome ou pacote',
    searchActivities: 'Buscar telas',
    chooseApp: 'Escolha um app',
    chooseActivity: 'Escolha uma tela',
    appsFailedTitle: 'Não foi possível ler os apps',
    appsFailedMessage: 'O Android não listou os apps instalados.',
    activitiesFailedTitle: 'Não foi possível ler as telas deste app',
    activitiesFailedMessage:
      'O Android não as listou. O app pode ter sido removido.',
    noActivitiesTitle: 'Nenhuma tela para abrir',
    noActivitiesMessage:
      'Este app não exporta nenhuma atividade que o Sonda possa abrir. Volte para escolher outro.',
    question: 'Abrir esta tela?',
    message: 'Ela abre no próprio app e pode agir assim que abrir.',
    confirm: 'Abrir',
  },
};
