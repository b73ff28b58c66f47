import type { RelyingParty } from './relyingParty';

/** Returns the file at `path` that lets the iOS or Android app use the domain's passkeys, or null. */
export function getAssociationFile(relyingParty: RelyingParty, path: string): object | null {
  switch (path) {
    case '/.well-known/apple-app-site-association':
      return { webcredentials: { apps: [relyingParty.appleAppId] } };
    case '/.well-known/assetlinks.json':
      return [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: relyingParty.androidPackageName,
            sha256_cert_fingerprints: relyingParty.androidCertificateFingerprints,
          },
        },
      ];
    default:
      return null;
  }
}
