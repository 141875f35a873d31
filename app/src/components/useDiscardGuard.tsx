import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardSheet } from './DiscardSheet';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen is removed while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  const discardSheet = (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={discardChanges}
    />
  );
  return { discardSheet, allowLeaving };
}
