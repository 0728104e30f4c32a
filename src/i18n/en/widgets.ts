export const widgets = {
  upgrade: 'Upgrade to show batches',
  empty: 'No batches aging',
  notLaunched: 'Open the app to show batches',
  noTask: 'No task planned',
  target: 'of {{target}}',
  loss: 'weight loss',
  noLoss: 'not known yet',
  title: 'Widgets',
  settingHint: 'Aging batches on your home screen',
  description:
    'Up to three aging batches, soonest task first, each with its weight loss. Tap one to open it.',
  previews: { current: 'Preview', paid: 'With Rindbook Pro', free: 'On the free plan' },
  stepsTitle: 'How to add it',
  steps: {
    ios: [
      'Touch and hold an empty spot on the Home Screen, then tap Edit and Add Widget.',
      'Search for Rindbook. The small size shows one batch, and the wide size shows three.',
      'For the Lock Screen, touch and hold it, tap Customize, then tap the widget area.',
    ],
    android: [
      'Touch and hold an empty spot on the home screen, then tap Widgets.',
      'Find Rindbook and drag its widget into place.',
      'If it shows fewer batches than you expect, touch and hold it and make it taller.',
    ],
  },
  publishFailed:
    'Your log is saved, but the widgets could not be updated. Rindbook will try again.',
  lockNote: 'Widgets stay visible while app lock is on.',
} as const;
