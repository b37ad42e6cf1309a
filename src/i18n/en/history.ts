export const history = {
  title: 'History',
  listLabel: 'Saved reports · {{reportCount}} of {{maxCount}}',
  savedReport: 'Saved report',
  reportActions: 'Actions for {{name}}',
  rename: 'Rename',
  renameTitle: 'Rename report',
  shareAsJson: 'Share as JSON',
  shareTitle: 'Sonda security report: {{name}}',
  nameLabel: 'Report name',
  defaultName: 'Audit of {{date}}',
  saved: 'Report saved to History',
  deleted: 'Deleted “{{name}}”',
  reportDeleted: 'This report was deleted.',
  limitWarning:
    'Sonda keeps {{maxCount}} reports. Saving this one deletes the oldest: {{droppedReports}}.',
  nameErrors: {
    empty: 'Enter a name of 1 to {{maxLength}} characters.',
    tooLong:
      'This name has {{nameLength}} characters. The limit is {{maxLength}}.',
  },
  fields: { date: 'Audited', model: 'Phone', sdk: 'API level' },
  empty: {
    title: 'No saved reports',
    message:
      'Run an audit and save its report. With two reports you can see what changed between them.',
    action: 'Go to the audit',
  },
  damaged: {
    title: 'A report’s checks cannot be read',
    message:
      'Its saved data is damaged, or comes from a newer Sonda. Your other reports are not affected.',
    action: 'Go back',
  },
  unreadable: {
    notice_one: '{{count}} saved report cannot be read and is not listed.',
    notice_other: '{{count}} saved reports cannot be read and are not listed.',
    confirm_one: 'Delete {{count}} unreadable report?',
    confirm_other: 'Delete {{count}} unreadable reports?',
    irreversible: 'This cannot be undone. Your other reports stay.',
  },
  chart: {
    title: 'Score over time',
    spokenValue:
      'The score went from {{firstScore}} on {{firstDate}} to {{lastScore}} on {{lastDate}}',
    coverageNote:
      'Unread checks cost no points. A report that read none is left out.',
  },
  compare: {
    title: 'Comparison',
    start: 'Compare two reports',
    prompt: 'Choose two reports ({{selectedCount}} of 2)',
    confirm: 'Compare',
    earlier: 'Earlier',
    later: 'Later',
    changed_one: '{{count}} check changed',
    changed_other: '{{count}} checks changed',
    added: 'Added to this check',
    removed: 'Removed from this check',
    unchangedTitle: 'No check changed',
    unchangedMessage:
      'The nine checks give the same results and name the same apps in both reports.',
    coverageNote:
      'Where a check is Unknown, Sonda could not read it: its apps may be missing, and a change may not show.',
  },
} as const;
