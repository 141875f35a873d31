import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { renderElement } from '../../testing/render';
import { Button } from './Button';
import { ListRow } from './ListRow';

describe.each([
  ['Button', <Button key="button" label="Save goal" />],
  ['ListRow', <ListRow key="row" title="Save goal" onPress={jest.fn()} />],
])('%s with large text', (_name, element) => {
  it('scales its label without a limit', async () => {
    await renderElement(element);

    const { allowFontScaling, maxFontSizeMultiplier } = screen.getByText('Save goal').props;

    expect(allowFontScaling).not.toBe(false);
    expect(maxFontSizeMultiplier).toBeUndefined();
  });

  it('has a minimum height instead of a fixed one', async () => {
    await renderElement(element);

    const style = StyleSheet.flatten(screen.getByRole('button', { name: 'Save goal' }).props.style);

    expect(style.minHeight).toBeGreaterThanOrEqual(44);
    expect(style.height).toBeUndefined();
  });
});
