rules_version = '2';

// The app never connects to Firestore. It reads and writes through the `api` function, which takes
// the owner from the verified ID token, so no direct access is valid, not even the owner's.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
