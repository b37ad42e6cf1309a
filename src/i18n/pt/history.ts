import type { history as english } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof english> = {
  title: 'Histórico',
  listLabel: 'Relatórios salvos · {{reportCount}} de {{maxCount}}',
  savedReport: 'Relatório salvo',
  reportActions: 'Ações de {{name}}',
  rename: 'Renomear',
  renameTitle: 'Renomear relatório',
  shareAsJson: 'Compartilhar em JSON',
  shareTitle: 'Relatório de segurança do Sonda: {{name}}',
  nameLabel: 'Nome do relatório',
  defaultName: 'Auditoria de {{date}}',
  saved: 'Relatório salvo no histórico',
  deleted: '“{{name}}” foi excluído',
  reportDeleted: 'Este relatório foi excluído.',
  limitWarning:
    'O Sonda guarda {{maxCount}} relatórios. Salvar este exclui o mais antigo: {{droppedReports}}.',
  nameErrors: {
    empty: 'Digite um nome de 1 a {{maxLength}} caracteres.',
    tooLong:
      'Este nome tem {{nameLength}} caracteres. O limite é {{maxLength}}.',
  },
  fields: { date: 'Data', model: 'Celular', sdk: 'Nível da API' },
  empty: {
    title: 'Nenhum relatório salvo',
    message:
      'Faça uma auditoria e salve o relatório. Com dois relatórios, você vê o que mudou entre eles.',
    action: 'Ir para a auditoria',
  },
  damaged: {
    title: 'Não é possível ler as verificações de um relatório',
    message:
      'Os dados estão danificados ou vêm de uma versão mais nova do Sonda. Seus outros relatórios não foram afetados.',
    action: 'Voltar à tela anterior',
  },
  unreadable: {
    notice_one: '{{count}} relatório salvo não pode ser lido e não aparece.',
    notice_other:
      '{{count}} relatórios salvos não podem ser lidos e não aparecem.',
    confirm_one: 'Excluir {{count}} relatório ilegível?',
    confirm_other: 'Excluir {{count}} relatórios ilegíveis?',
    irreversible: 'Não é possível desfazer. Seus outros relatórios ficam.',
  },
  chart: {
    title: 'Nota ao longo do tempo',
    spokenValue:
      'A nota foi de {{firstScore}} em {{firstDate}} para {{lastScore}} em {{lastDate}}',
    coverageNote:
      'Verificações não lidas não tiram pontos. Relatórios sem nenhuma lida ficam de fora.',
  },
  compare: {
    title: 'Mudanças',
    start: 'Comparar dois relatórios',
    prompt: 'Escolha dois relatórios ({{selectedCount}} de 2)',
    confirm: 'Comparar',
    earlier: 'Antes',
    later: 'Depois',
    changed_one: '{{count}} verificação mudou',
    changed_other: '{{count}} verificações mudaram',
    added: 'Entrou nesta verificação',
    removed: 'Saiu desta verificação',
    unchangedTitle: 'Nenhuma verificação mudou',
    unchangedMessage:
      'As nove verificações dão os mesmos resultados e citam os mesmos apps nos dois relatórios.',
    coverageNote:
      'Se o Sonda não conseguiu ler uma verificação, os apps dela podem faltar e uma mudança pode não aparecer.',
  },
};
