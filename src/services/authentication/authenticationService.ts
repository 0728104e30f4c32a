export interface AuthenticationService {
  /** Whether a face, a fingerprint or an iris is enrolled. */
  hasBiometric(): Promise<boolean>;
  /** Whether the phone has a passcode or a biometric. Without one, `authenticate` always fails. */
  hasCredential(): Promise<boolean>;
  /** Shows the system prompt, which falls back to the passcode. False when it fails or is cancelled. */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Keeps the screen of the app out of the app switcher. */
  setSwitcherPrivacy(isEnabled: boolean): Promise<void>;
}
