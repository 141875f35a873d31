import { useState, type ReactElement } from 'react';
import { useSavedPrompts } from '../../api/prompts';
import { NotFoundState } from '../../components/NotFoundState';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { QueryContent } from '../../components/QueryContent';
import type { ScreenProps } from '../../navigation/routes';
import { PromptForm } from './PromptForm';

export function PromptEditorScreen({ route }: ScreenProps<'PromptEditor'>): ReactElement {
  const promptId = route.params?.promptId;
  return promptId ? <SavedPromptEditor key={promptId} promptId={promptId} /> : <PromptForm />;
}

function SavedPromptEditor({ promptId }: { promptId: string }): ReactElement {
  const query = useSavedPrompts();
  const listedPrompt = query.items.find(({ id }) => id === promptId);
  // The form keeps the prompt that it opened with, so a refetch cannot discard typed text.
  const [prompt, setPrompt] = useState(listedPrompt);
  if (!prompt && listedPrompt) setPrompt(listedPrompt);

  if (prompt) return <PromptForm prompt={prompt} />;
  return (
    <PlaceholderScreen>
      <QueryContent query={query}>
        {() => <NotFoundState icon="bookmark-outline" title="This prompt is gone" />}
      </QueryContent>
    </PlaceholderScreen>
  );
}
