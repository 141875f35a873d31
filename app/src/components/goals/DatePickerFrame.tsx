import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Card } from '../Card';

interface DatePickerFrameProps {
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Adds the buttons of a dialog to an inline picker. */
export function DatePickerFrame({
  onConfirm,
  onCancel,
  children,
}: DatePickerFrameProps): ReactElement {
  return (
    <Card style={styles.frame}>
      <View style={styles.picker}>{children}</View>
      <View style={styles.buttons}>
        <Button label="Cancel" variant="ghost" size="small" onPress={onCancel} />
        <Button label="Set" variant="inverse" size="small" onPress={onConfirm} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar is at least 280 pt wide, which leaves no horizontal padding on a 320 pt screen.
  frame: { padding: 0, paddingVertical: 8, gap: 8 },
  picker: { alignItems: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8, paddingHorizontal: 8 },
});
