export function createDeviceAuthentication() {
  return {};
}
