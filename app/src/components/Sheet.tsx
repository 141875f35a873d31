import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { durations } from '../theme';
import { ModalQueueProvider, useModalQueue } from './modalQueue';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** Runs once the sheet has left the screen. Open a system picker or share sheet from here. */
  onClosed?: () => void;
}

/**
 * A bottom sheet. Its children are mounted only while it is on screen. A sheet waits for its open
 * sibling to close; to show one above another, render it among the other's children.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), durations.fast);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <SheetModal {...props} /> : null;
}

function SheetModal({ onClosed, ...props }: SheetProps): ReactElement | null {
  const canPresent = useModalQueue(onClosed);
  if (!canPresent) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <ModalQueueProvider>
        <SheetPanel {...props} />
      </ModalQueueProvider>
    </Modal>
  );
}
