import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from './ToastHost';
import { showToast } from './toastStore';

beforeEach(() => jest.useFakeTimers());

describe('ToastHost', () => {
  it('runs the action and hides the toast when the action is pressed', () => {
    const undo = jest.fn();
    render(<ToastHost />);
    act(() => showToast('Task deleted', { label: 'Undo', onPress: undo }));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Task deleted')).toBeNull();
  });

  it('hides a message after 3.5 seconds', () => {
    render(<ToastHost />);
    act(() => showToast('Copied'));

    act(() => jest.advanceTimersByTime(3_500));

    expect(screen.queryByText('Copied')).toBeNull();
  });

  it('restarts the timeout for a new toast', () => {
    render(<ToastHost />);
    act(() => showToast('Copied'));
    act(() => jest.advanceTimersByTime(3_000));

    act(() => showToast('Saved'));
    act(() => jest.advanceTimersByTime(3_000));

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});
