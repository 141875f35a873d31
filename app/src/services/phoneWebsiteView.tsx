// SCAFFOLD
export const PhoneWebsiteView = (): null => null;
