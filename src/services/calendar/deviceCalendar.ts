export function createDeviceCalendar() {
  return {};
}
