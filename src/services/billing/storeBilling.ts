export function createStoreBilling() {
  return {};
}
