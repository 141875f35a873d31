import { sanitizeWebsite } from './sanitizeWebsite';

it.each([
  ['a script', '<script>if (a < b) fetch("https://example.com")</script>', ''],
  ['a linked style sheet', '<link rel="stylesheet" href="https://example.com/a.css">', ''],
  ['a meta refresh', '<META http-equiv="refresh" content="0;url=https://example.com">', ''],
  ['a base element', '<base href="https://example.com">', ''],
  ['embedded content', '<iframe src="a"></iframe><object data="a"></object><embed src="a">', ''],
  ['a remote image', '<img alt="Loaf" src="https://example.com/a" srcset="b">', '<img alt="Loaf">'],
  ['an outside link', '<a href="https://example.com" ping="a" target="_top">A</a>', '<a>A</a>'],
  ['a form action', '<form action="https://example.com"></form>', '<form></form>'],
  ['an event handler', '<p onclick="run()">A</p>', '<p>A</p>'],
  ['an SVG link', '<svg><a xlink:href="https://example.com"></a></svg>', '<svg><a></a></svg>'],
])('removes %s', (_name, html, expected) => {
  expect(sanitizeWebsite(html)).toBe(expected);
});

it.each([
  ['a child selector', '<style>nav > a { content: "<" }</style>'],
  ['an inline style', '<p class="lead" style="display: grid; gap: 1rem">A</p>'],
  ['a data image', '<img src="data:image/png;base64,AAAA">'],
  ['inline SVG', '<svg viewbox="0 0 8 8"><use href="#dot"></use></svg>'],
])('keeps %s', (_name, html) => {
  expect(sanitizeWebsite(html)).toBe(html);
});

it('keeps comparison signs as text', () => {
  expect(sanitizeWebsite('<p>1 < 2 and 3 > 2</p>')).toBe('<p>1 &lt; 2 and 3 &gt; 2</p>');
});

it('resolves a fragment link within the frame', () => {
  expect(sanitizeWebsite('<a href="#hours">A</a>')).toBe('<a href="about:srcdoc#hours">A</a>');
});

it('escapes a closing tag inside a style sheet', () => {
  expect(sanitizeWebsite('<style></style/><link></style>')).toBe(
    '<style><\\/style/><link></style>',
  );
});
