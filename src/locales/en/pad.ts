export const pad = {
  title: 'Walking pad',
  yours: 'Your pad',
  onlyReads: 'Ambledoro only reads. It never starts the belt or changes its speed.',
  find: 'Find my pad',
  connect: 'Connect',
  searchAgain: 'Search again',
  stopTrying: 'Stop trying',
  disconnect: 'Disconnect',
  forget: 'Forget this pad',
  done: 'Done',
  foundPads: 'Pads nearby',
  foundOthers: 'Other devices',
  states: {
    idle: {
      title: 'Count with your pad',
      detail:
        'Steps, distance and speed come straight from a WalkingPad, or any treadmill with Bluetooth FTMS. Switch it on and close its maker’s app.',
    },
    toChooseAgain: {
      title: 'Not connected',
      detail: 'A browser asks you to pick your pad again on each visit.',
    },
    standby: { title: 'On standby', detail: 'Your pad connects by itself when a session starts.' },
    searching: {
      title: 'Looking for pads…',
      detail: 'Keep the pad switched on and its maker’s app closed.',
    },
    choosing: {
      title: 'Which one is yours?',
      detail: 'Tap your pad. If it is not here, close its maker’s app and search again.',
    },
    connecting: { title: 'Connecting…', detail: 'This takes a few seconds.' },
    connected: {
      title: 'Connected',
      detail: 'Sessions take their steps and distance from the pad.',
    },
    silent: {
      title: 'Connected, but silent',
      detail:
        'Some pads send figures only while the belt runs. If it is running, switch the pad off and on. Until then, steps are counted without it.',
    },
    lost: {
      title: 'Out of reach, still trying',
      detail:
        'Check that the pad is on and its maker’s app is closed. The timer goes on, and your steps still count.',
    },
    unavailable: {
      title: 'No Bluetooth here',
      detail:
        'Reading a pad takes the phone app, or Chrome or Edge on a device with Bluetooth. You can still type the pad’s figures into a session’s Summary.',
    },
    off: { title: 'Bluetooth is off', detail: 'Switch Bluetooth on, then try again.' },
    refused: {
      title: 'Bluetooth is not allowed',
      detail:
        'Allow it in settings, then try again. Android calls it Nearby devices, or Location on older phones.',
    },
    notFound: {
      title: 'No pad found',
      detail:
        'A pad takes one connection at a time. Close its maker’s app on every device, check that the pad is on, and try again.',
    },
    unreachable: {
      title: 'Couldn’t reach the pad',
      detail: 'Check that it is on and close by, and that its maker’s app is closed.',
    },
    unsupported: {
      title: 'Can’t read this device',
      detail:
        'It is neither an FTMS treadmill nor a WalkingPad that Ambledoro knows. You can still type its figures into a session’s Summary.',
    },
  },
  stride: {
    title: 'Your pad measured a {{cm}} cm stride',
    detail: 'Use it for distances when the pad is not connected?',
    use: 'Use {{cm}} cm',
    keep: 'Keep {{cm}} cm',
  },
} as const;
