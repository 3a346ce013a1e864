export interface AppleSignInProvider {
  signIn: (nonce: string) => Promise<unknown>;
}

/** Null where the platform has no Sign in with Apple. */
export const nativeAppleSignIn: AppleSignInProvider | null = null;
