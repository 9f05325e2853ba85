export const notifications = {
  channels: {
    sessionEnd: 'Session finished',
    countdown: 'Session timer',
    reminders: 'Reminders to move',
  },
  buttons: { pause: 'Pause', resume: 'Resume', end: 'End' },
  countdown: {
    title: '{{type}} session',
    planned: '{{minutes}} minutes, one step at a time.',
    openEnded: 'Walk for as long as you like.',
    paused: 'Paused at {{clock}}',
  },
  tabTitle: { running: '{{clock}} · {{type}}', paused: '{{clock}} · Paused' },
  ranOut: {
    title: '{{type}} session complete',
    body: '{{minutes}} minutes, nicely walked. See what you earned.',
  },
  capped: {
    title: 'That’s 4 hours. Time to rest.',
    body: 'Your {{type}} session has ended, and all of it counts.',
  },
  soundBlocked: 'Sound is blocked. Tap anywhere to turn it on.',
  reminder: { title: 'Time for a walk?', body: 'Five minutes on your feet is a good start.' },
  streakAtRisk: {
    title: 'Keep your {{days}}-day streak going',
    body: 'One session today keeps the flame lit. Five minutes will do.',
  },
} as const;
