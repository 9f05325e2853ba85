const HEALTH_FALLBACK = 'Health data unavailable, using built-in tracker';

export const notices = {
  saveFailed: {
    text: "Couldn't save, try again",
    detail: 'Nothing is lost while the app is open.',
  },
  readFailed: { text: "Couldn't read your history", detail: 'Nothing was changed.' },
  damaged: {
    text: "Some saved data couldn't be read",
    detail: 'It was set aside. Everything else is here.',
  },
  unsavedInOtherTab: {
    text: "The other tab couldn't save its last changes",
    detail: 'To keep them, export a backup there and restore it here.',
  },
  update: { text: 'New version ready', action: 'Update', later: 'Update later' },
  healthUnavailable: {
    text: HEALTH_FALLBACK,
    detail: 'It needs Apple Health or an up-to-date Health Connect.',
  },
  healthDenied: {
    text: HEALTH_FALLBACK,
    detail:
      'To use it, let Ambledoro read steps in the Health app (Sharing, then Apps) or in Health Connect.',
  },
} as const;

export const problems = {
  crashed: {
    title: 'Something went wrong',
    message: 'Your history is safe, and a running session has kept its time.',
    action: 'Back to the app',
  },
  unreadable: {
    title: "Couldn't open your data",
    message: "The device's storage didn't answer. Nothing was changed.",
    action: 'Try again',
  },
  newer: {
    title: 'Update Ambledoro to go on',
    message: 'Your data was saved by a newer version of the app. It has been left untouched.',
  },
  insecure: 'Open Ambledoro over HTTPS, or from localhost.',
  closed: {
    title: 'Ambledoro is open in another tab',
    message:
      'One tab keeps the time, so that nothing is counted twice. Your session carries on there.',
    action: 'Use this tab',
  },
  closedUnsaved: {
    title: "This tab couldn't save its last changes",
    message:
      'Ambledoro is open in another tab, without them. To keep them, export a backup here and restore it there.',
    action: 'Use this tab without them',
  },
  upgrading: {
    title: 'Getting your history ready',
    message: 'This happens once. Nothing is lost if you close the app.',
  },
} as const;
