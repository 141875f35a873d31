// SCAFFOLD
export const browserFilePicker = {};
