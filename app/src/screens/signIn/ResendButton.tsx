import { SIGN_IN_CODE_RESEND_DELAY_SEC } from '@keel/core';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';

const COUNTDOWN_INTERVAL_MS = 250;

interface ResendButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Counts down from when it mounts, and then offers a new code. */
export function ResendButton({ isLoading, onPress }: ResendButtonProps): ReactElement {
  const [remainingSec, setRemainingSec] = useState(SIGN_IN_CODE_RESEND_DELAY_SEC);

  useEffect(() => {
    // Timers pause while the user reads their mail in another app, so the clock decides.
    const deadline = Date.now() + SIGN_IN_CODE_RESEND_DELAY_SEC * 1_000;
    const timer = setInterval(() => {
      setRemainingSec(Math.ceil((deadline - Date.now()) / 1_000));
      if (Date.now() >= deadline) clearInterval(timer);
    }, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.container}>
      {remainingSec > 0 ? (
        <Text variant="small" color="textMuted" align="center" style={styles.countdown}>
          You can ask for a new code in 0:{String(remainingSec).padStart(2, '0')}
        </Text>
      ) : (
        <Button label="Send a new code" variant="ghost" isLoading={isLoading} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 48, justifyContent: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
});
