export function createFakeAuthentication() {
  return {};
}
