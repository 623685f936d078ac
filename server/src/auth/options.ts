export interface OneTapAccount {
  subject: string;
  label: string;
  detail?: string;
}

/** A state's own OpenID Connect provider. */
export interface OutsideProviderSettings {
  issuer: string;
  clientId: string;
  clientSecret?: string;
  /** The ID token's claim that holds a user's subject; `sub` unless given. */
  subjectClaim?: string;
}

export interface SignInOptions {
  /** The origin at which users reach the service. Without it, the address that it listens on. */
  publicUrl?: string;
  /** Turns our own sign-in page off. */
  outsideProvider?: OutsideProviderSettings;
  /** For the demo and tests only: a button each on the sign-in page, which asks for no password. */
  oneTapAccounts?: () => OneTapAccount[] | Promise<OneTapAccount[]>;
  /** For the demo only: a sign-in may also return to Expo Go, running a project on this machine. */
  localNetwork?: boolean;
}
