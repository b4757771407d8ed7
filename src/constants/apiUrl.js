// The only place that names the backend. See docs/native-builds.md.
const DEBUG_API_URL = 'http://localhost:3000';

// Must be HTTPS: release builds refuse cleartext traffic.
const RELEASE_API_URL = 'https://api.arnika.example';

export const API_URL = __DEV__ ? DEBUG_API_URL : RELEASE_API_URL;
