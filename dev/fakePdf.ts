export function createFakePdf() {
  return {};
}
