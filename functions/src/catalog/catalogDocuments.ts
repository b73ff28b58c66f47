import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { Card } from '@/domain/card';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import type { CatalogQueryFields } from '@/domain/catalog/catalogQuery';
import type { SpeechRequest } from '@/functions/src/speech/speechSynthesizer';

/** What remains of a course that is no longer served, so that its versions and purchases stay valid. */
interface CourseIdentity extends Pick<CatalogEntry, 'id' | 'ownerId' | 'productId' | 'version'> {
  readonly createdAt: number;
  readonly pageCount: number;
  /** Set by the operator. It prevents publishing the course again. */
  readonly isTakenDown: boolean;
}

export interface PublishedCourseDocument extends CourseIdentity, CatalogEntry, CatalogQueryFields {
  readonly published: true;
  readonly cardsHash: string;
  readonly detailsHash: string;
}

/** `courses/{id}` */
type CatalogDocument = PublishedCourseDocument | (CourseIdentity & { readonly published: false });

export interface StoredCard extends Omit<Card, 'courseId' | 'position'> {
  /** The source of the card's audio, if it has no `audioId`. */
  readonly speech?: SpeechRequest;
}

/** `courses/{id}/cardPages/{version}-{pageIndex}`. One string writes ten times faster than 100 maps. */
interface CardPageDocument {
  readonly cardsJson: string;
}

export function getCatalogCollection(firestore: Firestore): CollectionReference<CatalogDocument> {
  return firestore.collection('courses') as CollectionReference<CatalogDocument>;
}

export function listPageReferences(
  firestore: Firestore,
  { id, version, pageCount }: Pick<CatalogDocument, 'id' | 'version' | 'pageCount'>,
): DocumentReference<CardPageDocument>[] {
  const pages = firestore.collection(`courses/${id}/cardPages`) as CollectionReference<CardPageDocument>;
  return Array.from({ length: pageCount }, (_, pageIndex) => pages.doc(`${version}-${pageIndex}`));
}

export async function readPublishedCourse(
  firestore: Firestore,
  courseId: string,
): Promise<PublishedCourseDocument | null> {
  const course = (await getCatalogCollection(firestore).doc(courseId).get()).data();
  return course?.published ? course : null;
}

/** Resolves to null if the pages' version was replaced or withdrawn after its entry was read. */
export async function readCardPages(
  firestore: Firestore,
  references: readonly DocumentReference<CardPageDocument>[],
): Promise<StoredCard[] | null> {
  if (references.length === 0) return [];
  const pages = await firestore.getAll(...references);
  if (pages.some((page) => !page.exists)) return null;
  return pages.flatMap((page) => JSON.parse(page.get('cardsJson')) as StoredCard[]);
}
