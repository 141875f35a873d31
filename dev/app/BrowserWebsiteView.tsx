// SCAFFOLD
export const BrowserWebsiteView = (): null => null;
