// Notifee is archived. This is its only import, so that a fork with the same API can take over.
export {
  default as notifee,
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type AndroidAction,
  type Event,
  type Notification,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';
