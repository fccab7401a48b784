export { listDeliveries } from './deliveries.js';
export { MessageBatch } from './messageBatch.js';
export {
  formatSmsText,
  isReachableWhenAppClosed,
  notifyByEmailAddress,
  notifyMembers,
  notifyUsers,
  type Notification,
  type NotificationText,
} from './userNotifications.js';
