import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({ onDiscard, ...props }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      title="Discard your changes?"
      message="What you’ve entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
