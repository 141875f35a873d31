// Entry of the API process that `killProcessMidReply` starts. It shares the test's data and fakes.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../addresses';
import { createApiServer } from '../../functions/createApiServer';
import { createDevServices } from '../../functions/createDevServices';
import { listen } from '../../listen';

const [firestoreProjectId, fakesUrl = '', currentTime = ''] = process.argv.slice(2);

const services = createDevServices({
  apiUrl: fakesUrl,
  fakesUrl,
  publicFakesUrl: fakesUrl,
  smtpPort: 0,
  variables: {},
  auth: getAuth(initializeApp({ projectId: PROJECT_ID }, 'auth')),
  firestore: getFirestore(initializeApp({ projectId: firestoreProjectId }, 'firestore')),
  clock: { now: () => new Date(currentTime) },
  logger: console,
});

process.on('disconnect', () => process.exit());
void listen(createApiServer(services)).then(({ url }) => process.send?.(url));
