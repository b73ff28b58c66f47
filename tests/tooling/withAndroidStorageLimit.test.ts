import withAndroidStorageLimit from '@/plugins/withAndroidStorageLimit';

test('replaces the AsyncStorage limit and keeps other Gradle properties', async () => {
  const otherProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };
  const limitProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };
  const config = withAndroidStorageLimit({ name: 'Wordtide', slug: 'wordtide' });

  const { modResults } = await config.mods.android.gradleProperties({
    modRequest: {},
    modResults: [limitProperty, otherProperty],
  });

  expect(modResults).toEqual([otherProperty, { ...limitProperty, value: '256' }]);
});
