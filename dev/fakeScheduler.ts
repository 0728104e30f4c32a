export function createFakeScheduler() {
  return {};
}
