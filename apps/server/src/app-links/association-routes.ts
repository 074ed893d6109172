import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

/** The files from which iOS and Android learn that `/m/<code>` opens the app. An unconfigured one is empty. */
export function registerAssociationRoutes(app: AppInstance, { settings }: ServerContext): void {
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;
  const iosApp = { appIDs: [settings.IOS_APP_ID], components: [{ '/': '/m/*' }] };
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: settings.ANDROID_PACKAGE,
      sha256_cert_fingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };

  app.get('/.well-known/apple-app-site-association', options, () => ({
    applinks: { details: settings.IOS_APP_ID ? [iosApp] : [] },
  }));
  app.get('/.well-known/assetlinks.json', options, () => (settings.ANDROID_PACKAGE ? [androidApp] : []));
}
