import { SIGNUP_CREDITS } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openLegalLink } from '../../components/openLegalLink';
import { Text } from '../../components/Text';

export function LegalNotice(): ReactElement {
  return (
    <View style={styles.notice}>
      <Text variant="small" align="center">
        {SIGNUP_CREDITS} free credits. No card needed.
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        By continuing you agree to the{' '}
        <InlineLink label="Terms" onPress={() => openLegalLink('termsUrl')} /> and{' '}
        <InlineLink label="Privacy Policy" onPress={() => openLegalLink('privacyUrl')} />, and to an
        AI service processing your messages, goals and memory.
      </Text>
    </View>
  );
}

function InlineLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Text role="link" variant="caption" color="textSecondary" style={styles.link} onPress={onPress}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 4 },
  link: { textDecorationLine: 'underline' },
});
