export const summary = {
  typeSession: '{{type}} session',
  complete: '{{name}} complete',
  endedEarly: '{{name}} ended early',
  active: 'Active',
  lines: { focus: 'Focus', bonus: 'Completion bonus', steps: 'Steps', goal: 'Daily goal reached' },
  perMinute: '{{minutes}} min × {{xp}}',
  perSteps: '1 per {{steps}}',
  bonusFrom: 'from {{time}}',
  startAnother: 'Start another',
  done: 'Done',
  break: { offer: 'Take a 5-minute walking break', detail: 'It earns XP like any session.' },
  correct: {
    offer: 'Walked more than that?',
    title: 'Correct your steps',
    message: "Type the count from your pad's display.",
  },
} as const;
