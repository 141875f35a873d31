import { templateEndpoints, type Template } from '@keel/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { renderElement, renderScreen } from '../../../testing/render';
import { PlaygroundScreen } from './PlaygroundScreen';
import { TemplateFormScreen } from './TemplateFormScreen';

const logoTemplate: Template = {
  id: 'logo',
  category: 'Business',
  title: 'Logo generator',
  description: 'A mark for your name',
  icon: 'color-palette-outline',
  persona: 'writer',
  toolRequest: { tool: 'image' },
  fields: [
    { key: 'name', label: 'Brand name', type: 'text', required: true },
    { key: 'style', label: 'Style', type: 'choice', required: true, options: ['Badge', 'Mascot'] },
    { key: 'mood', label: 'Mood', type: 'choice', required: false, options: ['Calm', 'Bold'] },
  ],
  promptPattern: 'Brand: {name}\nStyle: {style}\nMood: {mood}',
};
const quizTemplate: Template = {
  ...logoTemplate,
  id: 'quiz',
  category: 'Study',
  title: 'Quiz maker',
};

beforeEach(() => {
  stubEndpoint(templateEndpoints.listTemplates, () => ({ items: [logoTemplate, quizTemplate] }));
});

describe('PlaygroundScreen', () => {
  it('filters by category', async () => {
    await renderElement(<PlaygroundScreen />);

    fireEvent.press(await screen.findByRole('radio', { name: 'Study' }));

    expect(screen.getByText('Quiz maker')).toBeOnTheScreen();
    expect(screen.queryByText('Logo generator')).toBeNull();
  });

  it('filters by search text', async () => {
    await renderElement(<PlaygroundScreen />);
    await screen.findByText('Quiz maker');

    fireEvent.changeText(screen.getByLabelText('Search templates'), 'LOGO ');

    expect(screen.getByText('Logo generator')).toBeOnTheScreen();
    expect(screen.queryByText('Quiz maker')).toBeNull();
  });

  it('clears a search without matches', async () => {
    await renderElement(<PlaygroundScreen />);
    fireEvent.changeText(screen.getByLabelText('Search templates'), 'zebra');

    fireEvent.press(await screen.findByRole('button', { name: 'Show all' }));

    expect(screen.getByText('Quiz maker')).toBeOnTheScreen();
  });
});

describe('TemplateFormScreen', () => {
  const renderForm = (templateId = 'logo') =>
    renderScreen('TemplateForm', TemplateFormScreen, { templateId });

  it('shows the price of the preselected tool', async () => {
    await renderForm();

    expect(await screen.findByText('10 credits when you send')).toBeOnTheScreen();
  });

  it('shows the field error and stays open when a required field is empty', async () => {
    const { navigation } = await renderForm();

    fireEvent.press(await screen.findByRole('button', { name: 'Open in chat' }));

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('TemplateForm');
  });

  it('opens Chat with the prompt, persona and tool', async () => {
    const { navigation } = await renderForm();
    fireEvent.changeText(await screen.findByLabelText('Brand name'), 'Keel');

    fireEvent.press(screen.getByRole('button', { name: 'Open in chat' }));

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Chat',
        params: {
          text: 'Brand: Keel\nStyle: Badge',
          persona: 'writer',
          toolRequest: { tool: 'image' },
        },
      }),
    );
  });

  it('clears an optional choice on a second press', async () => {
    await renderForm();
    fireEvent.press(await screen.findByRole('radio', { name: 'Calm' }));

    fireEvent.press(screen.getByRole('radio', { name: 'Calm', checked: true }));

    expect(screen.getByRole('radio', { name: 'Calm' })).not.toBeChecked();
  });

  it('asks before discarding typed values', async () => {
    await renderForm();
    fireEvent.changeText(await screen.findByLabelText('Brand name'), 'Keel');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('explains an unknown template id', async () => {
    await renderForm('removed');

    expect(await screen.findByText('This template is gone')).toBeOnTheScreen();
  });
});
