import { escape } from 'es-toolkit';
import { hashText } from '../media/hashText';

const HUES = [18, 152, 214, 338];

const STYLE = `* { box-sizing: border-box; margin: 0; }
body { font: 17px/1.55 system-ui, sans-serif; color: hsl(var(--hue) 35% 13%); background: hsl(var(--hue) 50% 97%); }
h1, h2, blockquote { font-family: Georgia, serif; font-weight: 400; line-height: 1.12; }
header, section, footer { max-width: 720px; margin: auto; padding: 36px 24px; }
.label { font-size: 13px; font-weight: 600; letter-spacing: .14em; text-transform: uppercase; color: hsl(var(--hue) 65% 32%); }
h1 { font-size: clamp(36px, 11vw, 64px); margin: 14px 0; overflow-wrap: anywhere; }
h2 { font-size: 30px; margin-bottom: 12px; }
.button { display: inline-block; margin-top: 24px; padding: 14px 26px; border-radius: 99px; color: #fff; background: hsl(var(--hue) 65% 32%); font-weight: 600; text-decoration: none; }
svg { display: block; width: 100%; max-height: 320px; background: hsl(var(--hue) 70% 86%); }
svg circle { fill: #fffaf0; }
svg path { fill: hsl(var(--hue) 60% 30% / .45); }
li { padding: 18px 0; border-top: 1px solid hsl(var(--hue) 30% 84%); }
li b { display: block; }
ol { padding: 0; list-style: none; }
.quote { max-width: none; color: #fff; background: hsl(var(--hue) 45% 15%); text-align: center; }
blockquote { font-size: 26px; font-style: italic; line-height: 1.3; margin-bottom: 12px; }
footer { font-size: 14px; padding-top: 0; }`;

export function composeWebsite(title: string): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>
:root { --hue: ${HUES[hashText(title).readUInt8(0) % HUES.length]}; }
${STYLE}
</style>
</head>
<body>
<header>
  <p class="label">Now open</p>
  <h1>${escape(title)}</h1>
  <p>Made with care, in small batches, for people who notice the details.</p>
  <a class="button" href="#how">See how it works</a>
</header>
<svg viewBox="0 0 360 170" preserveAspectRatio="xMidYMid slice" role="img" aria-label="Sun over hills">
  <circle cx="250" cy="66" r="34"/>
  <path d="M0 104Q80 54 170 100T360 88V170H0Z"/>
  <path d="M0 134Q110 92 210 128T360 122V170H0Z"/>
  <path d="M0 148Q130 176 240 148T360 150V170H0Z"/>
</svg>
<section id="how">
  <h2>How it works</h2>
  <ol>
    <li><b>Tell us what you need</b>A short conversation, and no forms.</li>
    <li><b>Try it for a week</b>Keep it only if it earns its place.</li>
    <li><b>Make it yours</b>We adjust it until it fits the way you live.</li>
  </ol>
</section>
<section class="quote">
  <blockquote>“Do one thing, and do it properly.”</blockquote>
  <p>What we promise, every day</p>
</section>
<section>
  <h2>Come and say hello</h2>
  <p>Tuesday to Saturday, 9 to 5, or write to hello@example.com.</p>
</section>
<footer>${escape(title)}</footer>
</body>
</html>`;
}
