import { escape } from 'es-toolkit';
import { composeWebsite } from './composeWebsite';
import type { Prompt } from './parsePrompt';
import { extractTopic } from './phrases';

/** Answers in the format that `buildArtifactMessages` asks for. */
export function composeArtifact(kind: string, prompt: Prompt): string {
  const { userText, revisedArtifact } = prompt;
  const templateName = /^Name: (.+)/m.exec(userText)?.[1];
  const title = revisedArtifact?.title ?? templateName ?? extractTopic(userText);
  const note = revisedArtifact
    ? 'I’ve made that change and kept the rest as it was.'
    : 'Here’s a first version. Open it, then tell me what to change.';
  const content = revisedArtifact
    ? reviseContent(kind, revisedArtifact.content, extractTopic(userText))
    : composeContent(kind, title);
  return `Title: ${title}
Language: ${kind === 'code' ? 'python' : 'none'}
Note: ${note}
---
${content}`;
}

function composeContent(kind: string, title: string): string {
  if (kind === 'website') return composeWebsite(title);
  return kind === 'code' ? composeCode(title) : composeDocument(title);
}

function reviseContent(kind: string, content: string, change: string): string {
  if (kind === 'code') return `# Revised: ${change}\n${content}`;
  if (kind === 'document') return `${content}\n\n## Revision\n\n${change}.`;
  return content
    .replace(/--hue: (\d+)/, (_match, hue: string) => `--hue: ${(Number(hue) + 140) % 360}`)
    .replace(/<footer>[^<]*/, () => `<footer>Revised: ${escape(change)}`);
}

function composeDocument(title: string): string {
  return `# ${title}

## Summary

Start with the smallest version that a real person can react to, and let their answer set the scope. This page covers the first **six weeks**.

## What success looks like

- Ten conversations with the people this is for
- Three of them come back without being asked
- One number that tells you whether to continue

## Timeline

| Weeks | Focus | Done when |
| --- | --- | --- |
| 1–2 | Listen | Ten interviews are written up |
| 3–4 | Build | A first version is in use |
| 5–6 | Measure | You decide to continue or stop |

## Biggest risk

> Building for weeks before anyone has said that they want it.

## Next steps

1. List ten people to talk to.
2. Book the first two conversations.
3. Put the week 6 review in your calendar.`;
}

function composeCode(title: string): string {
  return `# ${title}
"""Summarises a CSV file with the columns "category" and "amount"."""

import csv
import sys
from collections import Counter
from pathlib import Path


def read_totals(path: Path) -> Counter[str]:
    totals: Counter[str] = Counter()
    with path.open(newline="", encoding="utf-8-sig") as file:
        for row in csv.DictReader(file):
            totals[row["category"].strip()] += float(row["amount"])
    return totals


def main() -> None:
    if len(sys.argv) != 2:
        sys.exit("usage: summarise.py FILE")
    for category, total in read_totals(Path(sys.argv[1])).most_common():
        print(f"{category:<24}{total:>12,.2f}")


if __name__ == "__main__":
    main()`;
}
