/** What the user attempted on each device, and which of it the database confirmed. Shares no code with the merge. */
export class History {
  gradeAttemptCount = 0;
  confirmedReceipts = [];
  confirmedCourseIds = [];
  /** `{ courseId, front }`. No action edits a front, so it identifies the card. */
  confirmedCards = [];
  /** `courseId front` of each card whose deletion was attempted. */
  deletedFronts = new Set();
  /** By key: the attempted writes `{ deviceName, value, shownValue, isConfirmed }`, in order. */
  writes = new Map();

  /** `shownValue` is what the device showed before `action`. */
  async recordWrite(device, key, { value, shownValue = undefined }, action) {
    const write = { deviceName: device.name, value, shownValue, isConfirmed: false };
    this.writes.set(key, [...this.listWrites(key), write]);
    await action();
    write.isConfirmed = true;
  }

  listWrites(key) {
    return this.writes.get(key) ?? [];
  }

  /**
   * Whether `key` may end with `value`. It may not if a device confirmed a later write of its own, or confirmed a
   * write while it showed that value. Of concurrent writes any may win.
   */
  isPossibleValue(key, initialValue, value) {
    const writes = this.listWrites(key);
    const confirmedWrites = writes.filter((write) => write.isConfirmed);
    if (confirmedWrites.some((write) => write.shownValue === value)) return false;
    if (confirmedWrites.length === 0 && value === initialValue) return true;
    return writes.some(
      (write, index) =>
        write.value === value &&
        !writes.slice(index + 1).some((later) => later.isConfirmed && later.deviceName === write.deviceName),
    );
  }
}
