export function DefaultCalendarSetting() {
  return null;
}
