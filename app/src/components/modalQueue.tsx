import {
  createContext,
  use,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** iOS dismisses a view controller asynchronously, and refuses to present another meanwhile. */
const DISMISSAL_DELAY_MS = 60;

type ModalQueue = StoreApi<{ modalIds: string[] }>;

function createModalQueue(): ModalQueue {
  return createStore(() => ({ modalIds: [] as string[] }));
}

const ModalQueueContext = createContext(createModalQueue());

/** On iOS a view controller presents one modal at a time, so the app and each modal have a queue. */
export function ModalQueueProvider({ children }: PropsWithChildren): ReactElement {
  const [queue] = useState(createModalQueue);
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/**
 * Queues the calling component while it is mounted, and returns true once it may present its modal.
 * `onDismissed` runs after it has unmounted, when another modal or a system picker can be presented.
 */
export function useModalQueue(onDismissed?: () => void): boolean {
  const queue = use(ModalQueueContext);
  const modalId = useId();
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // A layout effect is also cleaned up when the navigator freezes a screen that has lost focus.
  useLayoutEffect(() => {
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => {
      setTimeout(() => {
        queue.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
        notifyDismissed();
      }, DISMISSAL_DELAY_MS);
    };
  }, [queue, modalId]);

  return useStore(queue, ({ modalIds }) => modalIds[0] === modalId);
}
