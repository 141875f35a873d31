import { escapeAttrValue, FilterXSS } from 'xss';

const HTML_TAGS = `a abbr address article aside b blockquote body br button caption cite code col
  colgroup dd del details div dl dt em fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6
  header hgroup hr html i img input ins kbd label legend li main mark menu meter nav ol optgroup
  option p picture pre progress q s samp section select small span strong sub summary sup table
  tbody td textarea tfoot th thead time tr u ul`;

const SVG_TAGS = `circle clippath defs ellipse g line lineargradient mask path pattern polygon
  polyline radialgradient rect stop svg symbol text tspan use`;

const HTML_ATTRIBUTES = `alt checked class colspan cols dir disabled for height hidden id lang max
  min name open placeholder role rows rowspan scope selected start style title type value width`;

const SVG_ATTRIBUTES = `clip-path clip-rule cx cy d dominant-baseline dx dy fill fill-opacity
  fill-rule font-family font-size font-weight gradienttransform gradientunits mask offset opacity
  patternunits points preserveaspectratio r rx ry stop-color stop-opacity stroke stroke-dasharray
  stroke-dashoffset stroke-linecap stroke-linejoin stroke-opacity stroke-width text-anchor transform
  viewbox x x1 x2 y y1 y2`;

const STYLE_ELEMENT_PATTERN = /<style\b[^<>]*>([\s\S]*?)(?:<\/style\s*>|$)/gi;

const allowedAttributes = `${HTML_ATTRIBUTES} ${SVG_ATTRIBUTES}`.split(/\s+/);
const allowedTags = `${HTML_TAGS} ${SVG_TAGS}`.split(/\s+/);

const htmlFilter = new FilterXSS({
  allowList: Object.fromEntries(allowedTags.map((tag) => [tag, allowedAttributes])),
  stripIgnoreTagBody: ['script', 'title', 'template'],
  // The parser also reports text such as "< 5 minutes >" as a tag; undefined keeps it as text.
  onIgnoreTag: (_tag, html) => (/^<[a-z/!?]/i.test(html) ? '' : undefined),
  onIgnoreTagAttr(tag, name, value) {
    const safeValue = getSafeAttributeValue(tag, name, value);
    return safeValue === undefined ? undefined : `${name}="${escapeAttrValue(safeValue)}"`;
  },
  safeAttrValue: (_tag, _name, value) => escapeAttrValue(value),
});

/** Returns the value to keep for an attribute outside the allowlist, or undefined to remove it. */
function getSafeAttributeValue(tag: string, name: string, value: string): string | undefined {
  if (/^(aria|data)-/.test(name)) return value;
  if (tag === 'img' && name === 'src' && value.startsWith('data:image/')) return value;
  if (name !== 'href' || !value.startsWith('#')) return undefined;
  // In a srcdoc frame, a bare fragment resolves against the URL of the parent document.
  return tag === 'a' ? `about:srcdoc${value}` : value;
}

/**
 * Keeps the markup and CSS that lay out a page, and removes whatever runs code, embeds a resource or
 * navigates. URLs inside CSS remain: the content security policy blocks them.
 */
export function sanitizeWebsite(html: string): string {
  // The HTML filter would escape the `>` of child selectors, so style sheets bypass it.
  const styleElements = Array.from(
    html.matchAll(STYLE_ELEMENT_PATTERN),
    ([, css = '']) => `<style>${css.replaceAll('</', '<\\/')}</style>`,
  );
  return styleElements.join('') + htmlFilter.process(html.replace(STYLE_ELEMENT_PATTERN, ''));
}
