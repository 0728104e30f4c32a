export function createDeviceScheduler() {
  return {};
}
