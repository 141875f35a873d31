// SCAFFOLD
export const phoneFilePicker = {};
