export { iosReminderPlan as reminderPlan } from '../../../src/rules/reminders/reminderPlans';
