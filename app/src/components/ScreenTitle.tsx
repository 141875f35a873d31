import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 4, paddingTop: 8, paddingBottom: 12 } });
