export function startReminderSync(_app: unknown) {
  return () => {};
}
