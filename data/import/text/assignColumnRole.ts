import type { ColumnRole } from './textTable';

/** A card has one front and one back, so the column that had either role takes this column's previous role. */
export function assignColumnRole(
  columnRoles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  const isExclusive = role === 'front' || role === 'back';
  return columnRoles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return isExclusive && currentRole === role ? columnRoles[columnIndex] : currentRole;
  });
}
