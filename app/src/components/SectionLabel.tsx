import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';

export function SectionLabel({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="label"
      color="textMuted"
      {...props}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingTop: 16, paddingBottom: 8 } });
