import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

function refuse(): never {
  throw new Error(
    "Set EXPO_PUBLIC_SERVER_URL to your server's HTTPS address, such as https://radio.example.com",
  );
}

/** Ties the app to its server's domain, for invite links and passkeys. */
const withServer: ConfigPlugin = (config) => {
  const server = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  if (server?.protocol !== 'https:') {
    // The web build reads this config too and needs no address, so only a phone build is stopped.
    return withDangerousMod(withDangerousMod(config, ['android', refuse]), ['ios', refuse]);
  }

  const host = server.hostname;
  const invites = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
  };
  return {
    ...config,
    android: { ...config.android, intentFilters: [invites] },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
  };
};

export default withServer;
