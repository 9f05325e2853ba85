/** Android's own privacy screen has these words too, in res/values/strings.xml. */
export const privacy = {
  title: 'Privacy',
  version: 'Ambledoro {{version}}',
  sections: {
    keeps: {
      heading: 'Your history stays with you',
      text: 'It is stored on this device. There is no account, advertising or cloud backup. Your figures go elsewhere only when you share a card, export a file or move to a new phone.',
    },
    reads: {
      heading: 'Steps and health data',
      text: 'On a phone, Ambledoro counts your steps during a session. If you choose Apple Health or Health Connect as your step source, it asks to read your steps and distance there. It uses them for your sessions, daily goal, experience, badges and stats, and writes nothing back.',
    },
    pad: {
      heading: 'Your walking pad',
      text: 'If you connect a pad, Ambledoro reads its speed, distance and steps over Bluetooth. It never controls the belt, and never uses your location.',
    },
    crashes: {
      heading: 'Crash reports',
      text: 'If the phone app crashes, a technical report may be sent to Bugsnag. It never holds your steps, labels, name or photo.',
    },
    control: {
      heading: 'How to stop',
      text: 'You can withdraw health access in the system’s settings at any time, and Ambledoro carries on with its built-in tracker. To erase what it has stored, open Profile, then Settings, then Reset all data.',
    },
  },
} as const;
