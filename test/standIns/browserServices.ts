/** The browser's services with stand-ins for steps and reminders. AMBLEDORO_SERVICES selects it. */
import { createRecordedReminders } from './recordedReminders';
import { createScriptedSteps } from './scriptedSteps';

export * from '../../adapters/browser/services';

const scripts = { sensor: { access: 'unavailable' }, health: { access: 'unavailable' } };

export const sensor = createScriptedSteps(scripts.sensor);
export const health = createScriptedSteps(scripts.health);
export const reminders = createRecordedReminders();

Object.assign(window, { standIns: { ...scripts, reminders } });
