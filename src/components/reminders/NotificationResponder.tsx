export function NotificationResponder() {
  return null;
}
