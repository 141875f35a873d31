import { render, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Image } from 'react-native';
import { fontFamilies, lightColors } from '../../theme';
import { Markdown } from './Markdown';
import * as markdownParser from './markdownParser';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const REPLY = [
  '## Plan',
  'Call **five** people, *then* decide.',
  '1. First\n   - Nested\n1. Second',
  '| Plan | Price |\n|---|--:|\n| Pro | $9 |',
  '```ts\nconst price = 9;\n```',
  '> Done is better.',
].join('\n\n');

describe('Markdown', () => {
  it('renders bold beside CJK punctuation', () => {
    render(<Markdown text="**提醒：**周五交稿" />);

    expect(screen.getByText('提醒：')).toHaveStyle({ fontFamily: fontFamilies.semibold });
  });

  it.each(['$9 or $19', 'section (c)', '"quoted" -- text...', '<b>tag</b>', 'main.py'])(
    'keeps %s as typed',
    (text) => {
      render(<Markdown text={text} />);

      expect(screen.getByText(text)).toHaveStyle({ color: lightColors.text });
    },
  );

  it('renders emphasis in a font that has an italic face', () => {
    render(<Markdown text="a *real* plan" />);

    expect(screen.getByText('real').props.style).toEqual({
      fontStyle: 'italic',
      fontFamily: expect.not.stringContaining('Lexend'),
    });
  });

  it('renders a remote image as a link without fetching it', () => {
    render(<Markdown text="![Chart](https://example.com/chart.png)" />);

    expect(screen.getByRole('link', { name: 'Chart' })).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it.each(['[Guide](https://example.com/guide)', 'See https://example.com/guide.'])(
    'opens the link in %s',
    async (text) => {
      render(<Markdown text={text} />);

      await userEvent.press(screen.getByRole('link'));

      expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/guide');
    },
  );

  it.each(['javascript:alert(1)', 'tel:5550100', 'keel://settings', '/relative'])(
    'renders no link to %s',
    (url) => {
      render(<Markdown text={`[Open](${url})`} />);

      expect(screen.queryByRole('link')).toBeNull();
    },
  );

  it('numbers list items consecutively from the first number', () => {
    render(<Markdown text={'3. One\n3. Two\n\n9. Three'} />);

    expect(screen.root).toHaveTextContent('3.One4.Two5.Three');
  });

  it('renders checklist items with a mark instead of brackets', () => {
    render(<Markdown text={'- [ ] Call\n- [x] Write'} />);

    expect(screen.root).toHaveTextContent('○Call✓Write');
  });

  it('mounts a long text in several steps', async () => {
    render(<Markdown text={`${'Paragraph\n\n'.repeat(300)}End`} />);

    expect(screen.queryByText('End')).toBeNull();
    expect(await screen.findByText('End')).toBeOnTheScreen();
  });

  it('aligns table cells as their column specifies', () => {
    render(<Markdown text={REPLY} />);

    expect(screen.getByText('$9')).toHaveStyle({ textAlign: 'right' });
  });

  it('highlights keywords in code', () => {
    render(<Markdown text={REPLY} />);

    expect(screen.getByText('const')).toHaveStyle({ color: lightColors.accentText });
  });

  it.each(['klingon', 'extend', 'constructor'])(
    'renders code in the unknown language %s',
    (language) => {
      render(<Markdown text={`\`\`\`${language}\nsome code\n\`\`\``} />);

      expect(screen.getByText('some code')).toBeOnTheScreen();
    },
  );

  it('copies a code block without its fence', async () => {
    render(<Markdown text={REPLY} />);

    await userEvent.press(screen.getByRole('button', { name: 'Copy code' }));

    expect(setStringAsync).toHaveBeenCalledWith('const price = 9;');
  });

  it.each([
    ['Call **five peo', 'Call five peo'],
    ['Call **five*', 'Call five'],
    ['Call **', 'Call'],
    ['2 ** 3', '2 ** 3'],
  ])('renders the streaming text %s as %s', (text, expectedText) => {
    render(<Markdown text={text} isStreaming />);

    expect(screen.root).toHaveTextContent(expectedText);
  });

  it('renders a streamed reply exactly like the whole text', () => {
    const expectedTree = JSON.stringify(render(<Markdown text={REPLY} />).toJSON());
    render(<Markdown text="" isStreaming />);

    for (let length = 1; length < REPLY.length; length += 2) {
      screen.rerender(<Markdown text={REPLY.slice(0, length)} isStreaming />);
    }
    screen.rerender(<Markdown text={REPLY} />);

    expect(JSON.stringify(screen.toJSON())).toBe(expectedTree);
  });

  it('re-renders only the last block when a word is appended', () => {
    const text = `${'A paragraph.\n\n'.repeat(100)}Last`;
    render(<Markdown text={text} isStreaming />);
    const parseNodes = jest.spyOn(markdownParser, 'parseNodes');

    screen.rerender(<Markdown text={`${text} word`} isStreaming />);

    expect(parseNodes.mock.calls).toEqual([['Last word']]);
  });

  it.each([
    ['nested quotes', '>'.repeat(10_000)],
    ['nested lists', '- '.repeat(5_000)],
    ['nested emphasis', `${'*a '.repeat(5_000)}b${' a*'.repeat(5_000)}`],
    ['unclosed links', '[a]('.repeat(25_000)],
    ['unclosed brackets', '['.repeat(100_000)],
    ['a 100,000-character word', 'a'.repeat(100_000)],
    ['a 100,000-character line of code', `\`\`\`js\n${'"/('.repeat(33_000)}`],
  ])('renders the text that follows %s', (_name, text) => {
    render(<Markdown text={`${text} end`} />);

    expect(screen.root).toHaveTextContent(/end$/);
  });
});
