export function createFakeBilling(
  _options: {
    plan?: 'free' | 'pro' | 'lifetime';
    outcome?: 'succeed' | 'cancel' | 'fail' | 'slow' | 'pending' | 'unavailable';
  } = {},
) {
  return {};
}
