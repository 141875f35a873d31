// SCAFFOLD
export type WebsiteViewComponent = () => null;
