import { accountEndpoints, type AppConfig } from '@keel/core';
import { screen, userEvent } from '@testing-library/react-native';
import { stubEndpoint } from '../../../../testing/api';
import { buildAppConfig } from '../../../../testing/records';
import { renderElement } from '../../../../testing/render';
import { ToolSheet } from './ToolSheet';

const { creditCosts, toolAvailability } = buildAppConfig();

async function renderSheet(config: Partial<AppConfig> = {}) {
  stubEndpoint(accountEndpoints.getAppConfig, () => buildAppConfig(config));
  const onChange = jest.fn();
  await renderElement(
    <ToolSheet isOpen onClose={jest.fn()} value={{ tool: 'none' }} onChange={onChange} />,
  );
  await screen.findByText('Web search');
  return onChange;
}

it('shows the configured price', async () => {
  await renderSheet({ creditCosts: { ...creditCosts, video: 55 } });

  expect(screen.getByRole('radio', { name: /Video/ })).toHaveTextContent(/55$/);
});

it('disables a tool that is not configured', async () => {
  await renderSheet({ toolAvailability: { ...toolAvailability, video: false } });

  expect(screen.getByRole('radio', { name: /Video/ })).toBeDisabled();
});

it('selects an artifact with its kind', async () => {
  const onChange = await renderSheet();

  await userEvent.press(screen.getByText('Artifact'));
  await userEvent.press(screen.getByText('Website'));

  expect(onChange.mock.calls).toEqual([[{ tool: 'artifact', kind: 'website' }]]);
});

it('prices a voiceover by its length', async () => {
  await renderSheet();

  await userEvent.press(screen.getByText('Audio'));
  await userEvent.press(screen.getByText('Write a voiceover'));
  await userEvent.press(screen.getByText('90 s'));

  expect(screen.getByText(/^Up to 15 credits/)).toBeOnTheScreen();
});

it('defaults to a sound effect when speech is not configured', async () => {
  const onChange = await renderSheet({ toolAvailability: { ...toolAvailability, speech: false } });

  await userEvent.press(screen.getByText('Audio'));
  await userEvent.press(screen.getByText('Use audio'));

  expect(onChange).toHaveBeenCalledWith({
    tool: 'audio',
    audio: { mode: 'sound_effect', durationSec: 10 },
  });
});
