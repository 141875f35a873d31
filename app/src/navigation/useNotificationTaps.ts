import { getActionFromState, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getServices } from '../services/services';
import { LINK_PREFIX, linking, parseLinkPath } from './linking';

/** Opens the deep link of each tapped notification. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      getServices().notifications.subscribeToTaps((url) => {
        const state = parseLinkPath(url.replace(LINK_PREFIX, ''));
        const action = state && getActionFromState(state, linking.config);
        if (action) navigation.dispatch(action);
      }),
    [navigation],
  );
}
