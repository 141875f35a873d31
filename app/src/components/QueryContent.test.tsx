import { ApiError } from '@keel/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { QueryContent } from './QueryContent';
import { Text } from './Text';

const networkError = new ApiError('network_unreachable', 'timeout');

function renderQuery(overrides: Partial<ComponentProps<typeof QueryContent<string>>['query']>) {
  const query = {
    data: undefined,
    error: null,
    fetchStatus: 'idle' as const,
    refetch: jest.fn(),
    ...overrides,
  };
  render(<QueryContent query={query}>{(data) => <Text>{data}</Text>}</QueryContent>);
  return query;
}

describe('QueryContent', () => {
  it('shows a skeleton during the first fetch', () => {
    renderQuery({ fetchStatus: 'fetching' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the offline state when the first fetch is paused', () => {
    renderQuery({ fetchStatus: 'paused' });

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });

  it('names the cause of an error', () => {
    renderQuery({ error: networkError });

    expect(screen.getByText(/Can’t reach Keel/)).toBeOnTheScreen();
  });

  it('refetches on Retry', () => {
    const query = renderQuery({ error: networkError });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data when a refetch fails', () => {
    renderQuery({ data: 'Cached', error: networkError });

    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });
});
