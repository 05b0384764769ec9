interface ImportMetaEnv {
  readonly VITE_API_URL: string;
  readonly VITE_INBOX_URL: string;
}

// The DOM library hides React Native's signature, which the app's source uses.
interface FormData {
  append(name: string, value: import('../../src/services/fileStore').UploadPart): void;
}
