export const watchPowers = {
  screen: {
    title: 'Read the screen',
    explanation:
      'An accessibility service can see what is on the screen, including what you type, and can tap for you. Screen readers and password managers need this. Your assistant sees the screen when you call it.',
  },
  notifications: {
    title: 'Read notifications',
    explanation:
      'These apps see your notifications, including the text of chat messages. Watches, cars and home screens need this.',
  },
  typing: {
    title: 'See what you type',
    explanation:
      'A keyboard sees everything that you type with it, passwords included. Apps that read the screen can also see your typing.',
  },
  messages: {
    title: 'Read messages and calls',
    explanation:
      'These apps can read your text messages, or see who you call and who calls you. Messaging and phone apps need this.',
  },
  location: {
    title: 'Follow your location',
    explanation:
      'These apps can learn where the phone is even when you are not using them. Phone finders, maps and fitness apps often ask for this.',
  },
  microphone: {
    title: 'Use the microphone',
    explanation:
      'These apps are allowed to record sound. Call, chat and camera apps need this. Sonda cannot tell when they use it.',
  },
  camera: {
    title: 'Use the camera',
    explanation:
      'These apps are allowed to take pictures and video. Chat and scanner apps need this. Sonda cannot tell when they use it.',
  },
  files: {
    title: 'Read all files',
    explanation:
      'These apps can read your photos, downloads and documents. File managers and backup apps need this.',
  },
  install: {
    title: 'Install apps',
    explanation:
      'These apps can offer to install other apps from a file. Browsers and file managers ask for this. If you did not allow it, someone else may have installed an app.',
  },
  usage: {
    title: 'See which apps you use',
    explanation:
      'These apps can see which apps you open, and when. Screen time tools need this. Sonda asks for it only to read the size of apps.',
  },
} as const;
