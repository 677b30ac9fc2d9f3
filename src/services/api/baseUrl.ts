const configuredUrl = process.env.EXPO_PUBLIC_API_URL;

if (!configuredUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is bundled.');
}

export const apiBaseUrl = configuredUrl.replace(/\/$/, '');
