export function PlanSettingsCard() {
  return null;
}
