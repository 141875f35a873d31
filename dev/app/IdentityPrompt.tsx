import { capitalize } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Button, StyleSheet, TextInput } from 'react-native';
import { FakePage } from './FakePage';
import { usePromptStore } from './identityProviders';

/** The sign-in page of `emulatorIdentityProviders`. */
export function IdentityPrompt(): ReactNode {
  const request = usePromptStore((state) => state.request);
  const [email, setEmail] = useState('provider@example.com');
  if (!request) return null;

  const { provider, resolve } = request;
  return (
    <FakePage
      title={`Fake ${capitalize(provider)} sign-in`}
      onCancel={() => resolve({ outcome: 'cancel' })}
    >
      <TextInput
        aria-label="Verified email"
        autoCapitalize="none"
        inputMode="email"
        style={styles.input}
        value={email}
        onChangeText={setEmail}
      />
      <Button
        title="Approve"
        onPress={() => resolve({ outcome: 'success', email: email.trim().toLowerCase() })}
      />
      <Button title="Return an invalid token" onPress={() => resolve({ outcome: 'failure' })} />
    </FakePage>
  );
}

const styles = StyleSheet.create({
  input: { borderWidth: 1, borderRadius: 4, padding: 12, fontSize: 16, color: 'black' },
});
