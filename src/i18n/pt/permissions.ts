import type { permissions as english } from '../en/permissions';
import type { Translation } from '../Translation';

export const permissions: Translation<typeof english> = {
  title: 'Permissões',
  empty: 'Este app não pede nenhuma permissão.',
  unread: 'Não disponível. O Sonda não conseguiu ler as permissões deste app.',
  requestCount: 'Pedidas: {{requested}}',
  grantCounts: 'Pedidas: {{requested}} · Concedidas: {{granted}}',
  showMore: 'Mostrar mais',
  grant: {
    granted: 'Concedida',
    denied: 'Não concedida',
    unread: 'Não lida',
  },
  risk: {
    dangerous: {
      title: 'Sensíveis',
      explanation: 'Acessam dados privados; o Android pergunta antes.',
    },
    special: {
      title: 'Acesso especial',
      explanation: 'Cada uma tem sua chave nas configurações do Android.',
    },
    signature: {
      title: 'Restritas',
      explanation: 'Reservadas ao sistema ou a apps do mesmo desenvolvedor.',
    },
    normal: {
      title: 'Comuns',
      explanation: 'O Android concede sem perguntar.',
    },
    unknown: {
      title: 'Sem classificação',
      explanation: 'O Sonda não encontrou a definição delas.',
    },
  },
  description: {
    ACCEPT_HANDOVER: 'Continuar uma chamada iniciada em outro app.',
    ACCESS_BACKGROUND_LOCATION: 'Acompanhar sua localização com o app fechado.',
    ACCESS_COARSE_LOCATION: 'Saber aproximadamente onde você está.',
    ACCESS_FINE_LOCATION: 'Saber exatamente onde você está.',
    ACCESS_LOCAL_NETWORK: 'Encontrar e acessar dispositivos da sua rede.',
    ACCESS_MEDIA_LOCATION: 'Ver onde suas fotos e vídeos foram feitos.',
    ACTIVITY_RECOGNITION: 'Contar seus passos e saber se você anda ou dirige.',
    ADD_VOICEMAIL: 'Adicionar mensagens à sua caixa postal.',
    ANSWER_PHONE_CALLS: 'Atender e encerrar suas chamadas.',
    BLUETOOTH_ADVERTISE:
      'Anunciar este celular a dispositivos Bluetooth próximos.',
    BLUETOOTH_CONNECT: 'Conectar-se aos seus dispositivos Bluetooth pareados.',
    BLUETOOTH_SCAN: 'Procurar dispositivos Bluetooth perto de você.',
    BODY_SENSORS: 'Ler sensores corporais, como o de batimentos.',
    BODY_SENSORS_BACKGROUND: 'Ler sensores corporais com o app fechado.',
    CALL_PHONE: 'Fazer chamadas sem perguntar.',
    CAMERA: 'Tirar fotos e gravar vídeos.',
    GET_ACCOUNTS: 'Ver quais contas existem neste celular.',
    NEARBY_WIFI_DEVICES:
      'Encontrar dispositivos Wi-Fi próximos e conectar-se a eles.',
    POST_NOTIFICATIONS: 'Mostrar notificações.',
    PROCESS_OUTGOING_CALLS:
      'Ver os números que você disca e desviar as chamadas.',
    RANGING: 'Medir a distância até dispositivos próximos.',
    READ_CALENDAR: 'Ler sua agenda.',
    READ_CALL_LOG: 'Ver para quem você ligou e quem ligou para você.',
    READ_CELL_BROADCASTS: 'Ler os alertas de emergência que você recebe.',
    READ_CONTACTS: 'Ler seus contatos.',
    READ_EXTERNAL_STORAGE: 'Ler suas fotos e arquivos compartilhados.',
    READ_MEDIA_AUDIO: 'Ler suas músicas e gravações.',
    READ_MEDIA_IMAGES: 'Ver suas fotos.',
    READ_MEDIA_VIDEO: 'Ver seus vídeos.',
    READ_MEDIA_VISUAL_USER_SELECTED:
      'Ver as fotos e os vídeos que você escolher.',
    READ_PHONE_NUMBERS: 'Ler os números deste celular.',
    READ_PHONE_STATE: 'Ver sua rede móvel e quando você está em uma chamada.',
    READ_SMS: 'Ler seus SMS, inclusive códigos de acesso.',
    RECEIVE_MMS: 'Ver mensagens multimídia assim que chegam.',
    RECEIVE_SMS: 'Ver os SMS assim que chegam.',
    RECEIVE_WAP_PUSH: 'Ver mensagens de serviço da operadora assim que chegam.',
    RECORD_AUDIO: 'Ouvir e gravar com o microfone.',
    SEND_SMS: 'Enviar SMS, o que pode gerar custos.',
    USE_SIP: 'Fazer e receber chamadas pela internet.',
    UWB_RANGING:
      'Localizar com precisão dispositivos próximos por banda ultralarga.',
    WRITE_CALENDAR: 'Criar, alterar e excluir eventos da agenda.',
    WRITE_CALL_LOG: 'Alterar ou apagar seu histórico de chamadas.',
    WRITE_CONTACTS: 'Criar, alterar e excluir seus contatos.',
    WRITE_EXTERNAL_STORAGE: 'Alterar e excluir seus arquivos compartilhados.',
    INTERACT_ACROSS_PROFILES:
      'Compartilhar dados entre seus perfis pessoal e de trabalho.',
    MANAGE_EXTERNAL_STORAGE:
      'Ler, alterar e excluir todos os seus arquivos compartilhados.',
    MANAGE_MEDIA: 'Alterar e excluir fotos e vídeos sem perguntar.',
    MANAGE_ONGOING_CALLS: 'Ver e controlar suas chamadas em andamento.',
    PACKAGE_USAGE_STATS: 'Ver quais apps você usa e quando.',
    REQUEST_INSTALL_PACKAGES: 'Oferecer outros apps para você instalar.',
    SCHEDULE_EXACT_ALARM: 'Ativar o celular em horários exatos.',
    SYSTEM_ALERT_WINDOW:
      'Aparecer sobre outros apps e cobrir o que eles mostram.',
    TURN_SCREEN_ON: 'Ligar a tela.',
    USE_FULL_SCREEN_INTENT: 'Ocupar a tela bloqueada com uma notificação.',
    WRITE_SETTINGS: 'Alterar configurações do sistema, como brilho e toque.',
    healthData: 'Usar um tipo dos seus dados de saúde.',
    otherDangerous: 'Usar dados ou um recurso protegidos como privados.',
    otherSpecial: 'Usar um recurso que o Android autoriza app por app.',
  },
};
