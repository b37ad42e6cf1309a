import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../Translation';

export const dashboard: Translation<typeof english> = {
  uptime: 'encendido hace {{duration}}',
  ofTotal: 'de {{total}}',
  percentUsed: '{{percent}} en uso',
  wakeUpSensors_one: '{{count}} puede activar el teléfono',
  wakeUpSensors_other: '{{count}} pueden activar el teléfono',
  appCounts: '{{userCount}} de usuario · {{systemCount}} del sistema',
  appListIncomplete: 'pueden faltar algunas',
  cpu: {
    estimate: 'Uso de CPU · estimado',
    unavailable: 'Sonda no pudo leer ninguna fuente del uso de CPU.',
    spokenChart: 'Entre {{minimum}} y {{maximum}} en los últimos 60 segundos',
    chartStart: 'hace 60 s',
    chartEnd: 'ahora',
  },
  empty: {
    title: 'Todas las tarjetas están ocultas',
    message: 'Elige qué datos muestra esta pantalla.',
    action: 'Elegir tarjetas',
  },
};
