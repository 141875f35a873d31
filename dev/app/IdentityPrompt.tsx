import { capitalize } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';
import { usePromptStore } from './identityProviders';

/** The sign-in page of `emulatorIdentityProviders`. */
export function IdentityPrompt(): ReactNode {
  const request = usePromptStore((state) => state.request);
  const [email, setEmail] = useState('provider@example.com');
  if (!request) return null;

  const { provider, resolve } = request;
  const cancelPrompt = (): void => resolve({ outcome: 'cancel' });
  return (
    <Modal onRequestClose={cancelPrompt}>
      <View style={styles.page}>
        <Text style={styles.title}>Fake {capitalize(provider)} sign-in</Text>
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
        <Button title="Cancel" onPress={cancelPrompt} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 16, padding: 24, paddingTop: 96, backgroundColor: 'white' },
  title: { fontSize: 22, fontWeight: 'bold', color: 'black' },
  input: { borderWidth: 1, borderRadius: 4, padding: 12, fontSize: 16, color: 'black' },
});
