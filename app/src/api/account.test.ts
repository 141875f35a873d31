import { accountEndpoints, ApiError } from '@keel/core';
import { act, renderHook } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { stubEndpoint } from '../../testing/api';
import { QueryProvider } from '../../testing/QueryProvider';
import { buildUser } from '../../testing/records';
import { updateCachedUser, userQuery, useUpdateUser } from './account';
import { queryClient } from './queryClient';

it('reverts only the changed fields when updating the User fails', async () => {
  queryClient.setQueryData(userQuery.queryKey, buildUser({ displayName: 'Ana', credits: 500 }));
  stubEndpoint(accountEndpoints.updateUser, () => {
    updateCachedUser({ credits: 499 });
    throw new ApiError('internal', '');
  });
  const { result } = renderHook(useUpdateUser, { wrapper: QueryProvider });

  await act(() => result.current.mutateAsync({ displayName: 'Anna' }).catch(noop));

  expect(queryClient.getQueryData(userQuery.queryKey)).toMatchObject({
    displayName: 'Ana',
    credits: 499,
  });
});
