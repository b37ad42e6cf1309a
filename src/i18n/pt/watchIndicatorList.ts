import type { watchIndicatorList as english } from '../en/watchIndicatorList';
import type { Translation } from '../Translation';

export const watchIndicatorList: Translation<typeof english> = {
  addedSummary: 'Lista adicionada em {{date}}',
  notAdded: 'Ainda sem lista',
  missingTitle: 'Ainda sem lista de apps espiões',
  missingMessage:
    'Sem a lista, o Sonda não reconhece os apps espiões conhecidos. O Sonda não baixa nada, então você adiciona a lista como arquivo.',
  instructionsLabel: 'Como obter a lista',
  instructions:
    'Baixe o arquivo original ioc.yaml no endereço abaixo e importe-o aqui. Se este celular pode estar sendo vigiado, baixe em outro dispositivo e copie para cá.',
  address: 'Endereço',
  import: 'Importar lista',
  imported_one: '{{count}} entrada importada',
  imported_other: '{{count}} entradas importadas',
  types: {
    stalkerware: 'Lista de apps espiões',
    watchware: 'Lista de apps de supervisão que não se escondem',
  },
  entries: 'Entradas',
  packages: 'Nomes de pacote',
  certificates: 'Certificados',
  skipped: 'Valores ignorados',
  skippedNote:
    'Valores malformados e chaves de teste públicas que qualquer um pode usar.',
  added: 'Adicionada',
  origins: {
    imported: 'Importada de um arquivo. A lista em si pode ser mais antiga.',
    bundled:
      'Veio com esta cópia do Sonda. A lista em si pode ser mais antiga.',
  },
  remove: 'Remover lista',
  removeQuestion: 'Remover esta lista?',
  removeWarning: 'Os apps não serão mais comparados com ela.',
  credit:
    'Indicadores de apps espiões da Echap e colaboradores, sob a CC BY 4.0. O Sonda guarda só nomes, tipos, pacotes e certificados.',
  license: 'Licença',
  caveat:
    'A lista só tem apps espiões já conhecidos, então não achar nada não significa que ninguém vigia. Ela também tem alguns apps usados abertamente.',
  otherFlaggedApps_one:
    '{{count}} app não consta na lista, mas vale conferi-lo por outros motivos.',
  otherFlaggedApps_other:
    '{{count}} apps não constam na lista, mas vale conferi-los por outros motivos.',
  invalidBundle:
    'Não foi possível ler a lista que veio com esta cópia do Sonda.',
  shorterQuestion: 'Usar uma lista menor?',
  shorterWarning:
    'Entradas neste arquivo: {{fileCount}}. Na lista atual: {{activeCount}}. O arquivo pode ser mais antigo ou estar cortado.',
  replace: 'Substituir',
  rejectedTitle: 'O arquivo não foi importado',
  unchanged: 'Nada foi alterado.',
  errors: {
    unreadable:
      'Não foi possível abrir o arquivo. Copie-o para o celular e escolha de novo.',
    tooLarge: 'O arquivo passa de {{maxSize}}, muito mais que o ioc.yaml.',
    empty: 'O arquivo está vazio.',
    notText: 'Este não é um arquivo de texto. Escolha o próprio ioc.yaml.',
    webPage:
      'Esta é uma página da web salva. Use “Download raw file” nessa página.',
    notList: 'O arquivo não contém uma lista de apps. Escolha o ioc.yaml.',
    invalidYaml:
      'A linha {{lineNumber}} não é YAML válido. Baixe o arquivo de novo.',
    invalidEntry:
      'A entrada da linha {{lineNumber}} não está no formato do ioc.yaml: ela precisa de name e type (stalkerware ou watchware), com packages e certificates como listas.',
    noIndicators: 'O arquivo não cita nenhum pacote ou certificado Android.',
  },
};
