export { androidReminderPlan as reminderPlan } from '../../../src/rules/reminders/reminderPlans';
