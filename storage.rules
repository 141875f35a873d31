rules_version = '2';

// Only the functions read and write files. The app downloads them through short-lived signed URLs.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
