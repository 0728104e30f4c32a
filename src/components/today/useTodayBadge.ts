export function useTodayBadge() {
  return { badgeCount: 0 };
}
