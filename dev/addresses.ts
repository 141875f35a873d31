export const PROJECT_ID = 'demo-keel';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo' };
export const LOOPBACK_HOST = '127.0.0.1';

export const BASE_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
  fakes: 4010,
  smtp: 2525,
};

export interface Addresses {
  ports: typeof BASE_PORTS;
  appUrl: string;
  apiUrl: string;
  authUrl: string;
  fakesUrl: string;
}

/** Returns the addresses of a local stack. Stacks with different `portOffset`s run side by side. */
export function getAddresses(host: string, portOffset: number): Addresses {
  const ports = Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  ) as typeof BASE_PORTS;
  return {
    ports,
    appUrl: `http://${host}:${ports.app}`,
    apiUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/api`,
    authUrl: `http://${host}:${ports.auth}`,
    fakesUrl: `http://${host}:${ports.fakes}`,
  };
}
