import { getAssociationFile } from '@/functions/src/passkeys/appAssociations';
import { createRelyingParty } from '@/functions/src/passkeys/relyingParty';
import { getPasskeyErrorCode } from '@/services/device/getPasskeyErrorCode';

const FINGERPRINTS = ['00', 'FF'].map((byte) => Array(32).fill(byte).join(':'));
const ENVIRONMENT = {
  PASSKEY_DOMAIN: 'id.wordtide.test',
  APPLE_TEAM_ID: 'ABCDE12345',
  APP_STORE_BUNDLE_ID: 'app.wordtide',
  PLAY_PACKAGE_NAME: 'app.wordtide',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(','),
};

test('the accepted origins are the domain and one for each Android certificate', () => {
  expect(createRelyingParty(ENVIRONMENT).origins).toEqual([
    'https://id.wordtide.test',
    `android:apk-key-hash:${'A'.repeat(43)}`,
    `android:apk-key-hash:${'_'.repeat(42)}8`,
  ]);
});

test('assetlinks.json grants credentials to every certificate', () => {
  const [{ relation, target }] = getAssociationFile(
    createRelyingParty(ENVIRONMENT),
    '/.well-known/assetlinks.json',
  );

  expect(relation).toContain('delegate_permission/common.get_login_creds');
  expect(target.sha256_cert_fingerprints).toEqual(FINGERPRINTS);
});

test('a URL in place of the domain is refused by name', () => {
  expect(() => createRelyingParty({ ...ENVIRONMENT, PASSKEY_DOMAIN: 'https://id.wordtide.test' })).toThrow(
    'PASSKEY_DOMAIN',
  );
});

test.each([
  [{ code: 'ERR_USER_CANCELLED', message: 'User cancelled the passkey interaction' }, 'passkey_cancelled'],
  [{ code: 'Passkey Get', message: 'UserCancelled' }, 'passkey_cancelled'],
  [{ name: 'NotAllowedError' }, 'passkey_cancelled'],
  [{ code: 'Passkey Get', message: 'NoCredentials' }, 'passkey_missing'],
  [{ code: 'Passkey Create', message: 'DomError: InvalidStateError - Excluded' }, 'passkey_exists'],
  [{ code: 'ERR_BIOMETRIC' }, 'passkey_unsupported'],
  [{ code: 'Passkey Create', message: 'NotSupported' }, 'passkey_unsupported'],
  [{ code: 'ERR_NOT_CONFIGURED' }, 'passkey_failed'],
])('the library error %j is %s', (error, expectedCode) => {
  expect(getPasskeyErrorCode(error)).toBe(expectedCode);
});
