export const backup = {
  export: 'Export a backup',
  exportDetail: 'Everything in one file. Your data is only on this device, so keep one.',
  restore: 'Restore a backup',
  restoreDetail: 'Replaces the data on this device.',
  exported: 'Backup exported',
  restored: 'Backup restored',
  last: 'Last backup: {{date}}.',
  noneYet: 'No backup yet.',
  atRisk: {
    title: 'This browser has not promised to keep your data',
    advice:
      'It may erase it when space runs low, or after some time unused. Install Ambledoro from the browser’s menu, and export a backup now and then.',
  },
  incomplete: {
    title_one: 'Backup exported, with a damaged month',
    title_other: 'Backup exported, with damaged months',
    message:
      "Some history couldn't be read: {{months}}. Its damaged text is in the file, and its totals and streak days still count.",
  },
  exporting: {
    busy: 'Gathering your history…',
    failed: "Couldn't export",
    failure: "The file couldn't be written. Check that there is space for it, and try again.",
  },
  checking: {
    busy: 'Checking the file…',
    failed: "Can't restore this file",
    failure: "The file couldn't be opened. Nothing was changed.",
  },
  restoring: {
    busy: 'Restoring…',
    failed: "Couldn't restore",
    failure: "The data couldn't be saved, so nothing was changed. Free some space and try again.",
  },
  refused: {
    tooLarge: 'The file is too large. A backup is at most {{limit}} MB. Nothing was changed.',
    empty: 'The file is empty. Nothing was changed.',
    notBackup: 'The file is not an Ambledoro backup. Nothing was changed.',
    notUtf8: 'The file was saved as UTF-16. Save it as UTF-8 and try again. Nothing was changed.',
    cutOff: 'The file is cut off, or is no longer valid JSON. Nothing was changed.',
    newer:
      'The backup is from a newer version of Ambledoro. Update the app first. Nothing was changed.',
    damaged: 'The backup is damaged at {{place}}. Nothing was changed.',
    impossible:
      'The backup holds a value that Ambledoro cannot have made, at {{place}}. Nothing was changed.',
  },
  question: {
    title: 'Restore this backup?',
    holds: 'It was exported on {{date}}, for {{name}}.',
    holdsPhoto: 'It was exported on {{date}}, with a photo, for {{name}}.',
    sessions_one: '{{sessions}} session',
    sessions_other: '{{sessions}} sessions',
    andEndedEarly: '{{completed}}, and {{more}} more ended early',
    bestStreak_one: 'Best streak: {{days}} day',
    bestStreak_other: 'Best streak: {{days}} days',
    differs:
      "These figures were rebuilt from the history in the file. They differ from the file's own totals.",
    warning: 'It replaces everything on this device, a running session included.',
    confirm: 'Replace my data',
    confirmFirst: 'Restore',
  },
} as const;
