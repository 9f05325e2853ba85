export const common = {
  appName: 'Ambledoro',
  cancel: 'Cancel',
  types: { quick: 'Quick', pad: 'Pad', street: 'Street', endOfDay: 'End of day' },
} as const;
