export const notifications = {
  channels: {
    roundEnd: 'End of a round',
    breakEnd: 'End of a break',
    countdown: 'Session timer',
    reminders: 'Reminders to move',
  },
  buttons: {
    pause: 'Pause',
    resume: 'Resume',
    addFive: '+5 min',
    nextRound: 'Next round',
    end: 'End',
  },
  stages: {
    session: '{{type}} session',
    round: 'Round {{round}} of {{rounds}}',
    rest: 'Break',
  },
  countdown: {
    planned: '{{minutes}} minutes, one step at a time.',
    openEnded: 'Walk for as long as you like.',
    paused: 'Paused at {{clock}}',
    roundNext: 'Round {{round}} of {{rounds}} is next.',
    breakNext: 'Then a break of {{minutes}} minutes.',
  },
  tabTitle: {
    running: '{{clock}} · {{stage}}',
    paused: '{{clock}} · Paused',
    breakPaused: '{{clock}} · Break paused',
    waiting: 'Ready for round {{round}}',
  },
  ended: {
    session: '{{type}} session complete',
    capped: 'That’s 4 hours. Time to rest.',
    round: 'Round {{round}} of {{rounds}} complete',
    block: 'Last round complete',
    break: 'Break’s over',
  },
  earned: {
    session: '{{minutes}} minutes, nicely done. See what you earned.',
    capped: 'Your {{type}} session has ended, and all of it counts.',
    block: '{{rounds}} rounds, nicely done. See what you earned.',
    break: '{{minutes}} minutes, nicely walked. See what you earned.',
  },
  next: {
    rest: 'Rest for {{minutes}} minutes.',
    walkingBreak: 'Time for a walking break: {{minutes}} minutes.',
    round: 'Round {{round}} of {{rounds}} has started: {{minutes}} minutes.',
    waiting: 'Round {{round}} of {{rounds}} is ready when you are.',
  },
  soundBlocked: 'Sound is blocked. Tap anywhere to turn it on.',
  reminder: { title: 'Time for a walk?', body: 'Five minutes on your feet is a good start.' },
  streakAtRisk: {
    title: 'Keep your {{days}}-day streak going',
    body: 'One session today keeps the flame lit. Five minutes will do.',
  },
  lastReminder: 'Your reminders are running out. Open Ambledoro to keep them coming.',
} as const;
