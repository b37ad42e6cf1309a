import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../Translation';

export const dashboard: Translation<typeof english> = {
  uptime: 'ligado há {{duration}}',
  ofTotal: 'de {{total}}',
  percentUsed: '{{percent}} em uso',
  wakeUpSensors_one: '{{count}} pode ativar o celular',
  wakeUpSensors_other: '{{count}} podem ativar o celular',
  appCounts: '{{userCount}} do usuário · {{systemCount}} do sistema',
  appListIncomplete: 'alguns podem estar faltando',
  cpu: {
    estimate: 'Uso da CPU · estimado',
    unavailable: 'O Sonda não conseguiu ler nenhuma fonte do uso da CPU.',
    spokenChart: 'Entre {{minimum}} e {{maximum}} nos últimos 60 segundos',
    chartStart: 'há 60 s',
    chartEnd: 'agora',
  },
  empty: {
    title: 'Todos os cartões estão ocultos',
    message: 'Escolha quais dados esta tela mostra.',
    action: 'Escolher cartões',
  },
};
