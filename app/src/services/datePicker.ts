// SCAFFOLD
export type DatePickerComponent = () => null;
