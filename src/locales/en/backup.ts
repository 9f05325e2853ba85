export const backup = {
  export: 'Export a backup',
  exportDetail: 'Everything in one file. Your data is only on this device, so keep one.',
  restore: 'Restore a backup',
  restoreDetail: 'Replaces the data on this device.',
  exported: 'Backup exported',
  restored: 'Backup restored',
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
  },
  question: {
    title: 'Restore this backup?',
    holds: 'It was exported on {{date}}, for {{name}}.',
    holdsPhoto: 'It was exported on {{date}}, with a photo, for {{name}}.',
    sessions_one: '{{sessions}} session',
    sessions_other: '{{sessions}} sessions',
    warning: 'It replaces everything on this device, a running session included.',
    confirm: 'Replace my data',
  },
} as const;
