import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that the owner can show `isLoading` and `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  ...props
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...props}
      footer={
        <>
          {!!error && (
            <Text role="alert" variant="small" color="danger">
              {error}
            </Text>
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={props.onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
