import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform, useColorScheme } from 'react-native';

interface AppleButtonProps {
  onIdentity(identity: { identityToken: string; nonce: string; name: string }): Promise<unknown>;
  onFailure(error: unknown): void;
}

async function askApple() {
  const nonce = randomUUID();
  const { identityToken, fullName } = await Apple.signInAsync({
    requestedScopes: [Apple.AppleAuthenticationScope.EMAIL, Apple.AppleAuthenticationScope.FULL_NAME],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  });
  // Apple gives the name at the first sign-in only.
  return {
    identityToken: identityToken ?? '',
    nonce,
    name: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
  };
}

/** Apple's own button, which only iOS has. */
export function AppleButton({ onIdentity, onFailure }: AppleButtonProps) {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === 'dark' ? WHITE : BLACK;
  if (Platform.OS !== 'ios') return null;
  const signIn = () =>
    askApple()
      .then(onIdentity)
      .catch((error: { code?: string }) => error.code === 'ERR_REQUEST_CANCELED' || onFailure(error));
  return (
    <Apple.AppleAuthenticationButton
      testID="apple-button"
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={6}
      onPress={signIn}
      style={{ height: 48, marginBottom: 8 }}
    />
  );
}
