export function startWidgetSync(_app: unknown) {
  return () => {};
}
