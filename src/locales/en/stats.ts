export const stats = {
  period: 'Period',
  units: { day: 'Day', week: 'Week', month: 'Month', year: 'Year' },
  chart: {
    day: 'Steps per hour',
    week: 'Steps per day',
    month: 'Steps per day',
    year: 'Steps per month',
  },
  chartSummary: '{{title}}. The highest is {{steps}}, for {{name}}.',
  completed: 'Sessions done',
  empty: 'No activity in this period.',
  emptyAdvice: 'Start a session on the Timer tab, or look at another date.',
  times: '{{from}} to {{to}}',
  timesWithPause: '{{from}} to {{to}}, paused for {{paused}}',
  delete: {
    label: 'Delete session',
    title: 'Delete this session?',
    message: 'Its XP goes with it, so your level and streak can drop. Your badges stay.',
  },
} as const;
