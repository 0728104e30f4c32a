export const paywall = {
  productName: 'Rindbook Pro',
  headlines: {
    general: {
      title: 'More from every batch',
      text: 'Unlimited batches, curves, recipes, PDF records and widgets.',
    },
    batches: {
      title: 'Room for the whole cellar',
      text: 'The free plan holds {{limit}} active batches. Finishing a batch frees a slot, and Pro has no limit.',
    },
    curves: {
      title: 'See how it is aging',
      text: 'Weight loss against your target, with temperature, humidity and pH.',
    },
    recipes: {
      title: 'Repeat your best batch',
      text: 'Keep the method, target and reminders, and start the next batch from them.',
    },
    pdf: {
      title: 'A record to print or share',
      text: 'The readings, curves and notes of a batch, together in one PDF.',
    },
    widgets: {
      title: 'Your cellar at a glance',
      text: 'See weight loss and the next task without opening the app.',
    },
    pro: {
      title: 'You already have Pro',
      text: 'Your yearly plan includes everything below.',
    },
    lifetime: {
      title: 'Pro is yours for good',
      text: 'Your purchase includes everything below.',
    },
  },
  comparison: {
    free: 'Free',
    unlimited: 'Unlimited',
    included: 'included',
    excluded: 'not included',
    rowLabel: '{{feature}}. Free: {{free}}. Pro: {{pro}}.',
    features: {
      batches: 'Active batches',
      basics: 'Readings and reminders',
      lock: 'App lock',
      curves: 'Curves with target line',
      recipes: 'Recipe templates',
      pdf: 'PDF batch records',
      widgets: 'Widgets',
    },
  },
  trial: {
    day_one: '{{count}} day',
    day_other: '{{count}} days',
    month_one: '{{count}} month',
    month_other: '{{count}} months',
    year_one: '{{count}} year',
    year_other: '{{count}} years',
  },
  offers: {
    trial: {
      name: 'Yearly',
      summary: '{{trial}} free, then billed each year',
      action: 'Start trial',
      terms:
        '{{trial}} free, then {{price}} a year. Renews automatically unless you cancel at least 24 hours before.',
    },
    annual: {
      name: 'Yearly',
      summary: 'Billed each year',
      action: 'Subscribe',
      terms: '{{price}} a year. Renews automatically unless you cancel at least 24 hours before.',
    },
    lifetime: {
      name: 'Lifetime',
      summary: 'Pay once and keep Pro for good',
      action: 'Buy lifetime',
      terms:
        'One payment of {{price}} unlocks everything in Pro. There is no subscription, and nothing renews.',
    },
    switchToLifetime: {
      name: 'Lifetime',
      summary: 'Pay once and keep Pro for good',
      action: 'Buy lifetime',
      terms:
        'One payment of {{price}}. It does not cancel your yearly plan, so cancel that in the store afterwards.',
    },
  },
  choosePlan: 'Choose a plan',
  loadingPrices: 'Loading prices',
  waitingForStore: 'Waiting for the store',
  unavailable: {
    title: 'Store unavailable',
    text: 'Prices could not be loaded. Check your connection and try again.',
  },
  continue: 'Continue',
  restore: 'Restore purchases',
  unlocked: 'Rindbook Pro is unlocked',
  outcomes: {
    pending: 'Your purchase is waiting for approval or payment. Pro unlocks as soon as it clears.',
    cancelled: 'Purchase cancelled. You have not been charged.',
    failed: 'The purchase did not go through. Try again, or restore purchases if you were charged.',
    alreadyOwned: 'The store says you already own this. Tap Restore purchases to unlock it.',
    restored: 'Your purchases are restored.',
    nothingToRestore:
      'Nothing to restore. Check that this phone uses the store account you bought Pro with.',
    restoreCancelled: 'Restore cancelled. Your plan has not changed.',
    restoreFailed: 'Store unavailable. Your plan has not changed. Please try again.',
  },
  plan: {
    label: 'Your plan',
    free: {
      title: 'Free plan',
      text: '{{limit}} active batches at a time. Pro lifts the limit and adds curves, recipes, PDF records and widgets.',
    },
    pro: { title: 'Rindbook Pro', text: 'Yearly plan. It renews until you cancel.' },
    lifetime: { title: 'Rindbook Pro', text: 'Lifetime. Everything is unlocked for good.' },
    switchToLifetime: 'Switch to lifetime',
    manage: 'Manage subscription',
    overlap: 'You also have a yearly plan. Cancel it if you have not yet, so it does not renew.',
  },
  terms: {
    title: 'Terms',
    summary: 'Your records are yours. Pro is bought and cancelled through your phone’s app store.',
    sections: [
      {
        title: 'A craft log',
        text: 'Rindbook keeps the measurements and notes that you enter. It does not give food-safety advice or judge your food. What you make, eat and serve is your own decision.',
      },
      {
        title: 'The yearly plan',
        text: 'Your store account is charged the price shown when you subscribe, or when a free trial ends. The plan renews each year unless you cancel at least 24 hours before the trial or year ends. Cancel under Settings, Manage subscription. Deleting the app does not cancel it.',
      },
      {
        title: 'The lifetime purchase',
        text: 'One payment unlocks everything in Pro, and nothing renews. It does not cancel a yearly plan that you already have.',
      },
      {
        title: 'Refunds and other phones',
        text: 'The store handles payments and refunds under its own terms, which also cover your licence to use the app. Restore purchases unlocks Pro on another phone with the same store account.',
      },
      {
        title: 'When Pro ends',
        text: 'Nothing is deleted, and every batch stays editable. You can start a new batch once you are under the free limit. Your recipes are kept and come back with Pro.',
      },
      {
        title: 'Records and reminders',
        text: 'Your log is stored only on this phone and in its own backups, so nobody can recover it for you. Your phone can delay or silence a reminder.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    summary: 'Rindbook collects no data. There is no account, no advertising and no analytics.',
    sections: [
      {
        title: 'Your log',
        text: 'Batches, readings, notes, recipes and settings are stored on this phone. They may be included in the phone’s own backup. Deleting the app deletes them from the phone.',
      },
      {
        title: 'Purchases',
        text: 'The app goes online only to ask your phone’s app store for prices and purchases. The store handles payment under its own privacy policy. Rindbook never sees your name or payment details.',
      },
      {
        title: 'Reminders and calendar',
        text: 'Reminders are scheduled on the phone. If you copy one to a calendar, the app lists your calendars and changes only the events it added. That calendar may sync with its own account.',
      },
      {
        title: 'App lock',
        text: 'Your phone checks your face, fingerprint or passcode, and tells Rindbook only whether it matched.',
      },
      {
        title: 'What you choose to show',
        text: 'A PDF goes only where you share it. Widgets show batch names to anyone who can see your screen. Links open outside the app, on sites with their own policies.',
      },
    ],
  },
} as const;
