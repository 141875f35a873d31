// SCAFFOLD
export function PromptEditorScreen(): null {
  return null;
}
