import type { SyncStatus, UserSnapshot } from '@/data/userDatabase';
import type { UserCourse } from '@/domain/course';
import type { Change } from '@/domain/sync/changes';
import type { ProfileDocument } from '@/domain/sync/documents';
import type { UserProfile } from '@/domain/user';

import { listUserCourses, updateUserCourses } from './userCourses';
import type { UserView } from './UserView';

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous === next || JSON.stringify(previous) === JSON.stringify(next) ? (previous as Value) : next;
}

function reuseCourses(previous: readonly UserCourse[], next: readonly UserCourse[]): readonly UserCourse[] {
  if (next === previous) return previous;
  const previousById = new Map(previous.map((course) => [course.id, course]));
  const courses = next.map((course) => reuseIfEqual(previousById.get(course.id), course));
  const isUnchanged =
    courses.length === previous.length && courses.every((course, index) => course === previous[index]);
  return isUnchanged ? previous : courses;
}

function reuseSet(previous: ReadonlySet<string>, next: ReadonlySet<string>): ReadonlySet<string> {
  return previous.size === next.size && [...next].every((value) => previous.has(value)) ? previous : next;
}

function toUserProfile({ fieldStamps: _fieldStamps, ...profile }: ProfileDocument): UserProfile {
  return profile;
}

/** Holds the current snapshot, and keeps the identity of each part whose value has not changed. */
export class SnapshotPublisher {
  snapshot: UserSnapshot;
  private readonly listeners = new Set<() => void>();
  /** The view's set when it was last compared, so that a grade does not compare years of dates again. */
  private comparedActiveDates: ReadonlySet<string> | null = null;

  constructor(userId: string) {
    this.snapshot = {
      userId,
      profile: null,
      entitlements: [],
      lastServerTime: 0,
      courses: [],
      activeDates: new Set(),
      syncStatus: {
        isSyncing: false,
        queuedCount: 0,
        rejectedCount: 0,
        lastSyncedAt: null,
        restoreProgress: null,
        errorCode: null,
      },
      revision: 0,
    };
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** `appliedChanges` says that the published view has changed only by them. */
  publishView(view: UserView, queuedCount: number, appliedChanges?: readonly Change[]): void {
    const previous = this.snapshot;
    const courses = appliedChanges
      ? updateUserCourses(view, previous, appliedChanges)
      : listUserCourses(view, previous.userId);
    const { entitlements, lastServerTime, lastSyncedAt } = view.checkpoint.account;
    const activeDates =
      view.stats.activeDates === this.comparedActiveDates
        ? previous.activeDates
        : reuseSet(previous.activeDates, view.stats.activeDates);
    this.comparedActiveDates = view.stats.activeDates;

    this.publishSnapshot({
      userId: previous.userId,
      profile: reuseIfEqual(previous.profile, view.profile && toUserProfile(view.profile)),
      entitlements: reuseIfEqual(previous.entitlements, entitlements),
      lastServerTime,
      courses: reuseCourses(previous.courses, courses),
      activeDates,
      syncStatus: reuseIfEqual(previous.syncStatus, { ...previous.syncStatus, queuedCount, lastSyncedAt }),
      revision: previous.revision + 1,
    });
  }

  publishSyncStatus(changes: Partial<SyncStatus>): void {
    const syncStatus = reuseIfEqual(this.snapshot.syncStatus, { ...this.snapshot.syncStatus, ...changes });
    if (syncStatus !== this.snapshot.syncStatus) this.publishSnapshot({ ...this.snapshot, syncStatus });
  }

  private publishSnapshot(snapshot: UserSnapshot): void {
    this.snapshot = snapshot;
    for (const listener of [...this.listeners]) listener();
  }
}
