export { alerts } from './alerts';
export { listenForCommands } from './commands';
export { reminders } from './reminders';
