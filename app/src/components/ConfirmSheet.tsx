import type { ReactElement } from 'react';
import { getErrorMessage } from '../api/errorMessages';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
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
  error?: Error | null;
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
          <ErrorText message={error && getErrorMessage(error)} />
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
