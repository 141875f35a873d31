export * from './endpoints';
export * from './renderTemplatePrompt';
export * from './template';
export * from './templateValues';
