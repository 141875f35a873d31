import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { AppProviders } from '../AppProviders';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { showToast } from './toastStore';

const renderOptions = { wrapper: AppProviders };

/** The exit animation and the dismissal delay are consecutive timers. */
function finishClosing() {
  act(() => jest.advanceTimersByTime(200));
  act(() => jest.advanceTimersByTime(200));
}

function SiblingSheets({ openTitle }: { openTitle: string }) {
  return ['First', 'Second'].map((title) => (
    <Sheet key={title} title={title} isOpen={title === openTitle} onClose={jest.fn()} />
  ));
}

function ShareMenu({ onShare }: { onShare: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <MenuSheet
      title="Chat"
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      items={[{ label: 'Share', icon: 'share-outline', onPress: onShare }]}
    />
  );
}

beforeEach(() => jest.useFakeTimers());

describe('Sheet', () => {
  it('hides an earlier Undo toast when it opens', () => {
    showToast('Task done', { label: 'Undo', onPress: jest.fn() });

    render(<Sheet title="Tools" isOpen onClose={jest.fn()} />, renderOptions);

    expect(screen.queryByText('Task done')).not.toBeOnTheScreen();
  });

  it('closes on the Android back button', () => {
    const onClose = jest.fn();
    render(<Sheet title="Tools" isOpen onClose={onClose} />, renderOptions);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('presents no second modal while a sibling is closing', () => {
    render(<SiblingSheets openTitle="First" />, renderOptions);

    screen.rerender(<SiblingSheets openTitle="Second" />);

    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });

  it('presents the waiting sheet once its sibling has closed', () => {
    render(<SiblingSheets openTitle="First" />, renderOptions);

    screen.rerender(<SiblingSheets openTitle="Second" />);
    finishClosing();

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  it('presents a nested sheet above its parent', () => {
    render(
      <Sheet title="Task" isOpen onClose={jest.fn()}>
        <Sheet title="Goal" isOpen onClose={jest.fn()} />
      </Sheet>,
      renderOptions,
    );

    expect(screen.getAllByRole('heading')).toHaveLength(2);
  });

  it('keeps its last content during the exit animation', () => {
    render(
      <Sheet title="Task" isOpen onClose={jest.fn()}>
        <Text>Book calls</Text>
      </Sheet>,
      renderOptions,
    );

    screen.rerender(<Sheet title="" isOpen={false} onClose={jest.fn()} />);

    expect(screen.getByText('Book calls')).toBeOnTheScreen();
  });

  it('shows a toast in its own window', () => {
    render(<Sheet title="Task" isOpen onClose={jest.fn()} />, renderOptions);

    act(() => showToast('Copied'));

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeOnTheScreen();
  });
});

describe('MenuSheet', () => {
  it('runs the pressed item after its modal has been dismissed', () => {
    const countModals = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
    render(<ShareMenu onShare={countModals} />, renderOptions);

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    finishClosing();

    expect(countModals.mock.results).toEqual([{ type: 'return', value: 0 }]);
  });
});
