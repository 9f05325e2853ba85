export const settings = {
  title: 'Settings',
  sections: {
    goal: 'Goal and distance',
    walking: 'Walking',
    durations: 'Default durations',
    work: 'Work hours',
    reminders: 'Reminders',
    data: 'Your data',
  },
  dailyStepGoal: { label: 'Daily step goal', hint: 'From {{min}} to {{max}} steps.' },
  goalMet: {
    same: "You have met today's goal, so a new one would start tomorrow.",
    changed: "You have met today's {{met}}, so your goal of {{next}} starts tomorrow.",
  },
  stride: {
    cm: 'Stride (cm)',
    inches: 'Stride (inches)',
    advice:
      'To measure it, walk 10 steps at your desk pace and divide the distance by 10. Past walks keep their stride.',
  },
  reminderIntervalMin: { label: 'Minutes between reminders', hint: 'From {{min}} to {{max}}.' },
  units: { label: 'Units', km: 'Kilometres', mi: 'Miles' },
  workStart: 'Work starts',
  workEnd: 'Work ends',
  workDays: 'Workdays',
  padMode: {
    label: 'Walking pad mode',
    detail: 'Large print, a screen that stays on, and a walking break afterwards.',
  },
  source: {
    label: 'Step source',
    builtin: {
      title: 'Built-in tracker',
      detail: 'The step sensor, or an estimate where there is none.',
    },
    health: {
      title: 'Health data',
      detail: 'Apple Health or Health Connect. Counts your watch and your whole day.',
    },
  },
  reminders: {
    label: 'Remind me to walk',
    detail: {
      phone: 'During work hours, and never in a session.',
      browser: 'During work hours, and only while this tab is open.',
    },
    refused: {
      phone: "Notifications are off, so reminders can't reach you. Allow them in system settings.",
      browser:
        "Notifications are off, so reminders can't reach you. Allow them in your browser's site settings.",
    },
    allow: 'Allow notifications',
    nextToday: 'Next reminder: today at {{time}}.',
    nextOn: 'Next reminder: {{day}} at {{time}}.',
    noneFits: 'No reminder fits in your work hours. Choose fewer minutes, or longer hours.',
  },
  csv: {
    label: 'Export sessions as CSV',
    detail: 'A row for each session, to open in a spreadsheet.',
    exported_one: '{{sessions}} session exported',
    exported_other: '{{sessions}} sessions exported',
    incomplete: "Some couldn't be read, and are not in the file: {{months}}.",
  },
  reset: {
    label: 'Reset all data',
    title: 'Reset all data?',
    message:
      'This erases your sessions, XP, streak, badges, profile and settings. Only a backup can bring them back.',
    field: 'Type {{word}} to confirm',
    failed: "Couldn't erase the data, so nothing was changed. Try again.",
  },
} as const;

export const forms = {
  notChanged: 'That setting was not changed',
  wholeNumber: 'Type a whole number, with no decimals or letters.',
  dailyStepGoal: 'Choose a goal from {{min}} to {{max}} steps.',
  inches: 'Type a number of inches, such as 28 or 27.5.',
  stride: {
    cm: 'Choose a stride from {{min}} to {{max}} cm.',
    inches: 'Choose a stride from {{min}} to {{max}} inches.',
  },
  reminderIntervalMin: 'Choose from {{min}} to {{max}} minutes.',
  time: 'Type a time, such as 9:00, 17:30 or 5 pm.',
  endAfterStart: 'Work must end after it starts. For the afternoon, type 17:00 or 5 pm.',
  oneWorkday: 'Keep at least one workday.',
  nameMissing: 'Type a name.',
  nameTooLong: 'Use {{max}} characters or fewer.',
  resetWord: 'Type {{word}} in capitals.',
} as const;
