export const watchIndicatorList = {
  addedSummary: 'List added {{date}}',
  notAdded: 'No list added yet',
  missingTitle: 'No stalkerware list yet',
  missingMessage:
    'Without the list, Sonda cannot recognise known stalkerware. Sonda downloads nothing, so you add the list as a file.',
  instructionsLabel: 'Getting the list',
  instructions:
    'Download the raw file ioc.yaml from the address below, then import it here. If this phone may be watched, download it on another device and copy it over.',
  address: 'Address',
  import: 'Import list',
  imported_one: 'Imported {{count}} entry',
  imported_other: 'Imported {{count}} entries',
  types: {
    stalkerware: 'Stalkerware list',
    watchware: 'List of monitoring apps that do not hide',
  },
  entries: 'Entries',
  packages: 'Package names',
  certificates: 'Certificates',
  skipped: 'Values left out',
  skippedNote: 'Malformed values, and public test keys that anyone can use.',
  added: 'Added',
  origins: {
    imported: 'Imported from a file. The list itself may be older.',
    bundled: 'Came with this copy of Sonda. The list itself may be older.',
  },
  remove: 'Remove list',
  removeQuestion: 'Remove this list?',
  removeWarning: 'Apps will no longer be compared with it.',
  credit:
    'Stalkerware indicators by Echap and contributors, under CC BY 4.0. Sonda keeps only names, types, packages and certificates.',
  license: 'Licence',
  caveat:
    'The list holds only stalkerware that is already known, so finding none does not mean that nobody is watching. It also holds some apps that people use openly.',
  otherFlaggedApps_one:
    '{{count}} app is not on the list, but is worth a look for other reasons.',
  otherFlaggedApps_other:
    '{{count}} apps are not on the list, but are worth a look for other reasons.',
  invalidBundle:
    'The list that came with this copy of Sonda could not be read.',
  shorterQuestion: 'Use a shorter list?',
  shorterWarning:
    'Entries in this file: {{fileCount}}. In the current list: {{activeCount}}. The file may be older or cut short.',
  replace: 'Replace',
  rejectedTitle: 'The file was not imported',
  unchanged: 'Nothing was changed.',
  errors: {
    unreadable:
      'The file could not be opened. Copy it to the phone and pick it again.',
    tooLarge: 'The file is larger than {{maxSize}}, far more than ioc.yaml.',
    empty: 'The file is empty.',
    notText: 'This is not a text file. Pick ioc.yaml itself.',
    webPage: 'This is a saved web page. Use “Download raw file” on that page.',
    notList: 'The file does not hold a list of apps. Pick ioc.yaml.',
    invalidYaml:
      'Line {{lineNumber}} is not valid YAML. Download the file again.',
    invalidEntry:
      'The entry at line {{lineNumber}} is not in the format of ioc.yaml: it needs a name and a type (stalkerware or watchware), with packages and certificates as lists.',
    noIndicators: 'The file names no Android package or certificate.',
  },
} as const;
