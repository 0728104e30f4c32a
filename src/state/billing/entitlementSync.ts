export function startEntitlementSync(_app: unknown) {
  return () => {};
}
