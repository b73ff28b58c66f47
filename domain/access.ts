import type { CourseMetadata } from './course';
import { type Entitlement, isCatalogWide, isEntitlementActive } from './entitlement';

export interface AccessContext {
  readonly userId: string;
  readonly entitlements: readonly Entitlement[];
  readonly now: number;
}

interface CachedAccess extends Omit<AccessContext, 'now'> {
  readonly lastServerTime: number;
}

/** The device's view of access. Setting its clock back cannot reopen what the server has seen expire. */
export function createAccessContext(cachedAccess: CachedAccess, deviceTime: number): AccessContext {
  const { userId, entitlements, lastServerTime } = cachedAccess;
  return { userId, entitlements, now: Math.max(deviceTime, lastServerTime) };
}

export function hasCourseAccess(
  course: Pick<CourseMetadata, 'id' | 'premium' | 'ownerId'>,
  { userId, entitlements, now }: AccessContext,
): boolean {
  if (!course.premium || course.ownerId === userId) return true;
  return entitlements.some(
    (entitlement) =>
      isEntitlementActive(entitlement, now) &&
      (isCatalogWide(entitlement) || entitlement.courseId === course.id),
  );
}
