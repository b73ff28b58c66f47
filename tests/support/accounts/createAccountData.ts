import { randomUUID } from 'node:crypto';

import { FakePasskeys } from '@/dev/fakes/FakePasskeys';
import { fakeChatModel } from '@/dev/functions/scriptedModel/fakeModels';
import { createAiFunctions } from '@/functions/src/ai/createAiFunctions';
import { wordListModerator } from '@/functions/src/ai/wordListModerator';
import { publishCourse } from '@/functions/src/publishing/publishCourse';
import { unpublishCourse } from '@/functions/src/publishing/unpublishCourse';
import { createReportFunctions } from '@/functions/src/reports/createReportFunctions';
import { giveBillingData } from '@/tests/support/billing/giveBillingData';
import { callAsUser, server } from '@/tests/support/server';
import { addCourse, CATALOG_COURSE, gradeCard } from '@/tests/support/syncFixtures';
import { createOnboardedUser, createTestDevice } from '@/tests/support/testDevice';

const { reportContent } = createReportFunctions(server);
const { aiRequest, translate } = createAiFunctions({
  ...server,
  chatModel: fakeChatModel,
  moderator: wordListModerator,
  speechSynthesizer: {
    synthesizeSpeech: async () => ({ bytes: Uint8Array.of(0), contentType: 'audio/mpeg' }),
  },
});

/** Creates a user with reviews, an enrollment, a published course and one that was unpublished. */
export async function createAuthor(device = createTestDevice()) {
  const { userId, email, prepared } = await createOnboardedUser(device, {
    profile: { displayName: 'Author name' },
    async prepare({ database }) {
      const courses = [await addCourse(database, 10), await addCourse(database, 10)];
      await gradeCard(database, courses[0].cards[0], 4);
      await database.enrollInCourse(CATALOG_COURSE);
      return courses.map(({ courseId }) => ({ courseId, level: null }));
    },
  });
  const { catalogCourseId } = await publishCourse(server, userId, prepared[0]);
  await publishCourse(server, userId, prepared[1]);
  await unpublishCourse(server.firestore, userId, prepared[1].courseId);
  return { userId, email, catalogCourseId };
}

/** Uses every other feature that stores something about `author`, in other users' documents too. */
export async function addRemainingData(accounts, { userId, email, catalogCourseId }) {
  const chatRequest = { mode: 'conversation', lang: 'es', level: 'A1', text: 'Hola', timeZone: 'UTC' };
  await callAsUser(aiRequest, userId, { ...chatRequest, requestId: randomUUID() });
  await callAsUser(translate, userId, { srcLang: 'en', dstLang: 'es', text: 'Hello', timeZone: 'UTC' });
  await callAsUser(reportContent, userId, {
    category: 'incorrect',
    comment: '',
    target: { kind: 'ai_reply', text: 'Hola' },
  });
  await giveBillingData(userId);

  await accounts.requestCode({ channel: 'email', address: email });
  await server.auth.updateUser(userId, { emailVerified: true });
  await accounts.registerPasskey(userId, new FakePasskeys());
  await accounts.callFunction('startPasskeySignIn', { isReauthentication: true }, { userId });
  await server.firestore.doc(`sessionRevocations/${userId}`).set({ revokedAt: 0 });

  await createOnboardedUser(createTestDevice(), {
    profile: { blockedAuthorIds: [userId] },
    prepare: ({ database }) =>
      database.enrollInCourse({ ...CATALOG_COURSE, id: catalogCourseId, ownerId: userId }),
  });
}
