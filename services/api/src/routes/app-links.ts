import type { Router } from '../plugins/router';

/** The files by which a phone trusts the app with this domain's passkeys and invite links. */
export function appLinkRoutes({ app, ctx: { settings } }: Router): void {
  const apps = settings.APPLE_APP_ID ? [settings.APPLE_APP_ID] : [];

  app.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps },
    applinks: { details: [{ appIDs: apps, components: [{ '/': '/join/*' }] }] },
  }));

  app.get('/.well-known/assetlinks.json', () =>
    settings.ANDROID_CERT_FINGERPRINTS.map((fingerprint) => ({
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE,
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );
}
