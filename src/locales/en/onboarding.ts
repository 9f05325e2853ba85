export const onboarding = {
  stepOf: 'Step {{step}} of {{steps}}',
  next: 'Next',
  finish: 'Start walking',
  goal: {
    title: 'Walk while you work',
    message: 'Ambledoro is a focus timer for your walking pad. No account, no ads.',
  },
  work: {
    title: 'When do you work?',
    message: 'Reminders come only in these hours.',
  },
  walking: {
    title: 'Set up your walk',
    message: 'Any pad or treadmill desk will do. You can change all of this in Settings.',
  },
} as const;
