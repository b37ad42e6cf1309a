import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  language: 'Idioma',
  theme: 'Tema',
  themeModes: { system: 'Sistema', light: 'Claro', dark: 'Escuro' },
  accent: 'Cor de destaque',
  accents: {
    emerald: 'Esmeralda',
    blue: 'Azul',
    violet: 'Violeta',
    amber: 'Âmbar',
    rose: 'Rosa',
    cyan: 'Ciano',
  },
  sections: {
    appearance: 'Aparência',
    dashboard: 'Cartões do painel',
    live: 'Leituras ao vivo',
    data: 'Privacidade e dados',
  },
  refresh: 'Atualizar a cada',
  seconds: '{{count}} s',
  cards: {
    security: 'Nota de segurança',
    cpu: 'Uso da CPU',
    ram: 'RAM',
    storage: 'Armazenamento',
    battery: 'Bateria',
    sensors: 'Sensores',
    apps: 'Aplicativos',
  },
  cardsHint: 'Segure um nome e arraste, ou use as setas, para mudar a ordem.',
  moveUp: 'Mover {{card}} para cima',
  moveDown: 'Mover {{card}} para baixo',
  showCard: 'Mostrar {{card}}',
  crashReporting: {
    title: 'Relatórios de erros',
    available: 'Grava os erros em um registro local. Nada é enviado.',
    unavailable: 'Esta versão não registra nada.',
  },
  capture: {
    title: 'Enviar captura de diagnóstico',
    description:
      'Um arquivo para um programador reproduzir um resultado errado',
    contents:
      'O arquivo contém o que o Android informou ao Sonda sobre este celular: modelo, versão do sistema, hardware, conexões e configurações de segurança. Você escolhe quem o recebe.',
    omissions:
      'Ele não contém números de série, endereços nem contas, nem nomes de redes, operadoras ou dispositivos pareados.',
    includeApps: 'Incluir a lista de apps',
    includeAppsDescription:
      'Todos os apps instalados, com permissões, tamanho e datas de instalação. Várias verificações de segurança precisam dela.',
    preparing: 'Lendo este celular…',
    preparingHint: 'Sair desta tela cancela a captura.',
  },
  deleteAll: {
    title: 'Excluir todos os dados salvos',
    description: 'Relatórios, varreduras, rótulos e ajustes',
    question: 'Excluir todos os dados salvos?',
    warning:
      'Todos os relatórios, varreduras de rede, rótulos, listas importadas e ajustes serão apagados. Não é possível desfazer.',
    confirm: 'Excluir tudo',
    failed: 'Não foi possível excluir os dados. Tente de novo.',
  },
  onboarding: {
    title: 'Boas-vindas ao Sonda',
    label: 'Inspetor do celular',
    headline: 'Do que seu celular é feito e quem tem poder sobre ele',
    privacyTitle: 'Nada sai deste celular',
    privacyMessage:
      'O Sonda funciona sem internet, não usa conta e não coleta nada. Só você pode compartilhar o que ele lê.',
    usageTitle: 'Acesso ao uso',
    usageMessage:
      'Opcional. Permite mostrar o tamanho total de cada app, com os dados.',
    usageGrant: 'Conceder acesso ao uso',
    usageGranted: 'Concedido',
    start: 'Começar',
  },
  about: {
    title: 'Sobre o Sonda',
    description: 'Versão {{version}} e licenças',
    version: 'Versão {{version}}',
    licences: 'Fontes e bibliotecas',
  },
};
