import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  tabs: {
    Dashboard: 'Painel',
    Device: 'Dispositivo',
    Apps: 'Apps',
    Security: 'Segurança',
    Settings: 'Ajustes',
  },
  status: {
    pass: 'Aprovado',
    warn: 'Alerta',
    fail: 'Falha',
    unknown: 'Sem dados',
  },
  notAvailable: 'Não disponível',
  permissionNeeded: 'Permissão necessária',
  permissionBlocked:
    'O Android não vai perguntar de novo. Conceda em Permissões, nas configurações do Sonda.',
  grantPermission: 'Conceder permissão',
  openAppSettings: 'Abrir configurações do app',
  openSettings: 'Abrir configurações',
  openFailed: 'Não foi possível abrir esta tela',
  yes: 'Sim',
  no: 'Não',
  none: 'Nenhum',
  back: 'Voltar',
  cancel: 'Cancelar',
  save: 'Salvar',
  delete: 'Excluir',
  undo: 'Desfazer',
  retry: 'Tentar de novo',
  share: 'Compartilhar',
  shareAsText: 'Compartilhar como texto',
  shareFailed: 'Não foi possível compartilhar. Tente de novo.',
  saveFailed: 'Não foi possível salvar. Libere espaço e tente de novo.',
  cacheDeletionFailed:
    'Seus dados salvos foram excluídos, mas podem restar cópias temporárias de arquivos compartilhados ou abertos.',
  copy: 'Copiar',
  copied: 'Copiado: {{label}}',
  copyPrompt: 'Copiar “{{label}}”?',
  clearSearch: 'Limpar busca',
  closeMenu: 'Fechar menu',
  moreActions: 'Mais ações',
  loading: 'Carregando',
  live: 'Ao vivo',
  crash: {
    title: 'Algo deu errado',
    message:
      'O Sonda não conseguiu mostrar esta tela. Seus dados salvos continuam intactos.',
  },
};
