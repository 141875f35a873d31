// SCAFFOLD
export const BrowserDatePicker = (): null => null;
