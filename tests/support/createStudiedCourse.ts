import { COURSE_FIELDS, createImportedCards } from './syncFixtures';

/** Creates an own course and grades card N with 4 at `reviewTimes[N]`. The device's time is restored afterwards. */
export async function createStudiedCourse(
  { database, device },
  { title = 'Kitchen', cardCount, reviewTimes = [] },
) {
  const courseId = await database.createCourse({ ...COURSE_FIELDS, title });
  await database.importCards(courseId, createImportedCards(cardCount));

  const cards = await database.listCards(courseId);
  const initialTime = device.clock.getTime();
  for (const [index, reviewTime] of reviewTimes.entries()) {
    device.clock.setTime(reviewTime);
    await database.gradeCard({ courseId, cardId: cards[index].card.id, grade: 4, elapsedMs: 4000 });
  }
  device.clock.setTime(initialTime);
  return courseId;
}
