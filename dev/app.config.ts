import product from '@goodcheck/mobile/app.json' with { type: 'json' };

// The product's config, with its paths as seen from this folder.
const { expo } = JSON.parse(
  JSON.stringify(product).replaceAll('"./', '"../apps/mobile/'),
) as typeof product;

/** A development build installs beside the real app, and is tied to no server's domain. */
export default {
  ...expo,
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  plugins: expo.plugins.filter((plugin) => plugin !== '../apps/mobile/plugins/with-server.ts'),
};
