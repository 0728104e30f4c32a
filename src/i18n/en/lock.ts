export const lock = {
  prompts: {
    unlock: 'Unlock Rindbook',
    enable: 'Turn on app lock',
    disable: 'Turn off app lock',
  },
  locked: {
    title: 'Your log is locked',
    message: 'Open it with your face, your fingerprint or your phone’s passcode.',
    action: 'Unlock',
  },
  failed: {
    title: 'Still locked',
    message: 'If your face or fingerprint does not work, use your phone’s passcode.',
    action: 'Try again',
  },
  credentialMissing: {
    title: 'App lock is off',
    message:
      'This phone has no passcode, face or fingerprint to unlock with. Once you have set them up, turn app lock back on in Settings.',
    action: 'Continue',
  },
  setting: {
    title: 'App lock',
    hint: 'Asks for your face or fingerprint after a minute away. Notifications leave out batch names; widgets and calendar copies stay visible.',
    enabled: 'App lock is on',
    disabled: 'App lock is off',
    refusals: {
      biometricMissing:
        'App lock needs face or fingerprint unlock. Set it up in your phone’s settings and allow Rindbook to use it, then try again.',
      notAuthenticated: 'Your phone did not confirm it was you, so app lock has not changed.',
    },
  },
} as const;
