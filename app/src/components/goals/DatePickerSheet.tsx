import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface DatePickerSheetProps {
  mode: 'date' | 'time';
  /** Both callbacks run after the sheet has closed, so the owner can unmount it in them. */
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Presents an inline picker as a dialog, which opens when it is mounted. */
export function DatePickerSheet({
  mode,
  onConfirm,
  onCancel,
  children,
}: DatePickerSheetProps): ReactElement {
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  return (
    <Sheet
      isOpen={status === 'open'}
      onClose={() => setStatus('cancelled')}
      onClosed={status === 'confirmed' ? onConfirm : onCancel}
      title={mode === 'date' ? 'Pick a date' : 'Pick a time'}
      footer={
        <Button
          label={mode === 'date' ? 'Set date' : 'Set time'}
          onPress={() => setStatus('confirmed')}
        />
      }
    >
      <View style={styles.picker}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
