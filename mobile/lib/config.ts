export type AppConfig = {
  firebase: { apiKey: string; authDomain: string; projectId: string; appId: string };
  functionsRegion: string;
  /** Where invite and share links point, without a path. */
  linkOrigin: string;
  /** Without a key, Explore draws its own map. */
  mapsKey: string | null;
};

/** Checks the app's settings, and names all that are missing or malformed in one error. */
export function parseConfig(env: Record<string, string | undefined>): AppConfig {
  const problems: string[] = [];
  const required = (name: string) => {
    const value = env[name]?.trim() ?? '';
    if (!value) problems.push(`${name} is missing`);
    return value;
  };

  const config = {
    firebase: {
      apiKey: required('EXPO_PUBLIC_FIREBASE_API_KEY'),
      authDomain: required('EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN'),
      projectId: required('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
      appId: required('EXPO_PUBLIC_FIREBASE_APP_ID'),
    },
    functionsRegion: required('EXPO_PUBLIC_FUNCTIONS_REGION'),
    linkOrigin: required('EXPO_PUBLIC_LINK_ORIGIN').replace(/\/$/, ''),
    mapsKey: env.EXPO_PUBLIC_GOOGLE_MAPS_KEY?.trim() || null,
  };
  if (config.linkOrigin && !/^https:\/\/[^/\s]+$/.test(config.linkOrigin)) {
    problems.push('EXPO_PUBLIC_LINK_ORIGIN must be an https address with no path');
  }

  if (problems.length > 0) {
    throw new Error(`Pipfold is not configured: ${problems.join('; ')}. See mobile/.env.example.`);
  }
  return config;
}
