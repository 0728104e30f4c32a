import type { AuthenticationService } from '@/services/authentication/authenticationService';

export interface FakeAuthentication extends AuthenticationService {
  /** The strongest credential of the phone. */
  credential: 'biometric' | 'passcode' | 'none';
  /** How each prompt ends. A `pending` prompt stays open until `resolvePrompt`. */
  outcome: 'succeed' | 'fail' | 'reject' | 'pending';
  /** The message of every prompt so far, oldest first. */
  promptMessages: string[];
  isSwitcherPrivate: boolean;
  resolvePrompt(isSuccess: boolean): void;
}

export function createFakeAuthentication(): FakeAuthentication {
  let resolvePendingPrompt: ((isSuccess: boolean) => void) | undefined;
  const fake: FakeAuthentication = {
    credential: 'biometric',
    outcome: 'succeed',
    promptMessages: [],
    isSwitcherPrivate: false,
    resolvePrompt: (isSuccess) => resolvePendingPrompt?.(isSuccess),
    hasBiometric: async () => fake.credential === 'biometric',
    hasCredential: async () => fake.credential !== 'none',
    async authenticate(promptMessage) {
      if (fake.credential === 'none') return false;
      fake.promptMessages.push(promptMessage);
      if (fake.outcome === 'reject') throw new Error('authenticate failed: outcome is "reject"');
      if (fake.outcome !== 'pending') return fake.outcome === 'succeed';
      return new Promise((resolve) => {
        resolvePendingPrompt = resolve;
      });
    },
    async setSwitcherPrivacy(isEnabled) {
      fake.isSwitcherPrivate = isEnabled;
    },
  };
  return fake;
}
