import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleSignInProvider {
  /** Opens Apple's sheet. Resolves to null if the person cancels it. */
  requestCredential: (nonce: string) => Promise<AppleCredential | null>;
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

/** Null where the platform has no Sign in with Apple. */
export const nativeAppleSignIn: AppleSignInProvider | null =
  Platform.OS === 'ios' ? { requestCredential } : null;
