import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderElement } from '../../testing/render';
import { Button } from './Button';
import { FormScreen } from './FormScreen';

function renderForm() {
  return renderElement(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <FormScreen title="New goal" footer={<Button label="Save" />} />
    </SafeAreaInsetsContext>,
  );
}

function getAncestorStyles(element) {
  if (!element.parent) return [];
  return [StyleSheet.flatten(element.parent.props.style), ...getAncestorStyles(element.parent)];
}

describe('FormScreen', () => {
  it('keeps the header below the status bar', async () => {
    await renderForm();

    const styles = getAncestorStyles(screen.getByRole('button', { name: 'Back' }));

    expect(styles).toContainEqual(expect.objectContaining({ paddingTop: 59 }));
  });

  it('keeps the footer above the home indicator', async () => {
    await renderForm();

    const styles = getAncestorStyles(screen.getByRole('button', { name: 'Save' }));

    expect(styles).toContainEqual(expect.objectContaining({ paddingBottom: 34 }));
  });

  it('moves the footer with the keyboard, less the bottom inset', async () => {
    await renderForm();

    const stickyView = screen.UNSAFE_root.find(({ props }) => props.offset?.opened !== undefined);

    expect(stickyView.props.offset).toEqual({ opened: 34 });
    expect(within(stickyView).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});
