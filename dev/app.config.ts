// Expo compiles only the configuration file itself, not the TypeScript files that it imports.
import 'tsx/cjs';

export { default } from '../app/app.config';
