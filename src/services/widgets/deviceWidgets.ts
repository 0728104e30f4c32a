export function createDeviceWidgets(_store: unknown) {
  return {};
}
