export function createDevicePdf() {
  return {};
}
