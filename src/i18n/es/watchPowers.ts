import type { watchPowers as english } from '../en/watchPowers';
import type { Translation } from '../Translation';

export const watchPowers: Translation<typeof english> = {
  screen: {
    title: 'Leer la pantalla',
    explanation:
      'Un servicio de accesibilidad puede ver lo que hay en la pantalla, incluso lo que escribes, y tocar por ti. Los lectores de pantalla y los gestores de contraseñas lo necesitan. Tu asistente ve la pantalla cuando lo llamas.',
  },
  notifications: {
    title: 'Leer notificaciones',
    explanation:
      'Estas apps ven tus notificaciones, incluido el texto de los chats. Los relojes, los vehículos y las pantallas de inicio lo necesitan.',
  },
  typing: {
    title: 'Ver lo que escribes',
    explanation:
      'Un teclado ve todo lo que escribes con él, también las contraseñas. Las apps que leen la pantalla también pueden ver lo que escribes.',
  },
  messages: {
    title: 'Leer mensajes y llamadas',
    explanation:
      'Estas apps pueden leer tus SMS o ver a quién llamas y quién te llama. Las apps de mensajes y de teléfono lo necesitan.',
  },
  location: {
    title: 'Seguir tu ubicación',
    explanation:
      'Estas apps pueden saber dónde está el teléfono aunque no las estés usando. Los localizadores, los mapas y las apps de ejercicio suelen pedirlo.',
  },
  microphone: {
    title: 'Usar el micrófono',
    explanation:
      'Estas apps tienen permiso para grabar sonido. Las de llamadas, chat y cámara lo necesitan. Sonda no puede saber cuándo lo usan.',
  },
  camera: {
    title: 'Usar la cámara',
    explanation:
      'Estas apps tienen permiso para tomar fotos y videos. Las de chat y los escáneres lo necesitan. Sonda no puede saber cuándo la usan.',
  },
  files: {
    title: 'Leer todos los archivos',
    explanation:
      'Estas apps pueden leer tus fotos, descargas y documentos. Los gestores de archivos y las apps de copias de seguridad lo necesitan.',
  },
  install: {
    title: 'Instalar apps',
    explanation:
      'Estas apps pueden ofrecer instalar otras desde un archivo. Los navegadores y los gestores de archivos lo piden. Si no lo permitiste tú, puede que otra persona haya instalado una app.',
  },
  usage: {
    title: 'Ver qué apps usas',
    explanation:
      'Estas apps pueden ver qué apps abres y cuándo. Las de tiempo de uso lo necesitan. Sonda solo lo pide para leer el tamaño de las apps.',
  },
};
