// SCAFFOLD
export function TemplateFormScreen(): null {
  return null;
}
