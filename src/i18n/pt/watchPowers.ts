import type { watchPowers as english } from '../en/watchPowers';
import type { Translation } from '../Translation';

export const watchPowers: Translation<typeof english> = {
  screen: {
    title: 'Ler a tela',
    explanation:
      'Um serviço de acessibilidade pode ver o que está na tela, inclusive o que você digita, e tocar por você. Leitores de tela e gerenciadores de senhas precisam disso. Seu assistente vê a tela quando você o chama.',
  },
  notifications: {
    title: 'Ler notificações',
    explanation:
      'Estes apps veem suas notificações, inclusive o texto das conversas. Relógios, carros e telas iniciais precisam disso.',
  },
  typing: {
    title: 'Ver o que você digita',
    explanation:
      'Um teclado vê tudo o que você digita com ele, inclusive senhas. Os apps que leem a tela também podem ver o que você digita.',
  },
  messages: {
    title: 'Ler mensagens e chamadas',
    explanation:
      'Estes apps podem ler seus SMS ou ver para quem você liga e quem liga para você. Apps de mensagens e de telefone precisam disso.',
  },
  location: {
    title: 'Seguir sua localização',
    explanation:
      'Estes apps podem saber onde o celular está mesmo quando você não os usa. Localizadores, mapas e apps de exercício costumam pedir isso.',
  },
  microphone: {
    title: 'Usar o microfone',
    explanation:
      'Estes apps têm permissão para gravar som. Apps de chamada, conversa e câmera precisam disso. O Sonda não sabe quando eles o usam.',
  },
  camera: {
    title: 'Usar a câmera',
    explanation:
      'Estes apps têm permissão para tirar fotos e gravar vídeos. Apps de conversa e scanners precisam disso. O Sonda não sabe quando eles a usam.',
  },
  files: {
    title: 'Ler todos os arquivos',
    explanation:
      'Estes apps podem ler suas fotos, downloads e documentos. Gerenciadores de arquivos e apps de backup precisam disso.',
  },
  install: {
    title: 'Instalar apps',
    explanation:
      'Estes apps podem oferecer a instalação de outros a partir de um arquivo. Navegadores e gerenciadores de arquivos pedem isso. Se não foi você quem permitiu, outra pessoa pode ter instalado um app.',
  },
  usage: {
    title: 'Ver quais apps você usa',
    explanation:
      'Estes apps podem ver quais apps você abre, e quando. Controles de tempo de tela precisam disso. O Sonda só pede isso para ler o tamanho dos apps.',
  },
};
