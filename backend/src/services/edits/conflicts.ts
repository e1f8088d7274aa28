import { editsOf, filterChanges, readerOf, sameValue, type Base, type FieldEdit } from '../../../../domain';
import type { Stamp } from '../../db/records';

/** Judges one device's edit, made on `base`, against who last wrote each field. */
export class FieldJudge {
  readonly stamps: Record<string, Stamp>;
  private readonly read: (path: string) => unknown;

  constructor(
    record: object,
    stamps: Record<string, Stamp> | undefined,
    private readonly deviceId: string,
    private readonly base: Base,
  ) {
    this.stamps = { ...stamps };
    this.read = readerOf(record);
  }

  /** Whether another device changed the field without this one knowing. */
  overtaken(path: string): boolean {
    const stamp = this.stamps[path];
    if (!stamp || stamp.devices.includes(this.deviceId)) return false;
    const { baseVersion = 0, baseEpoch = stamp.epoch } = this.base;
    // After a restore, versions are given out a second time.
    return stamp.version > baseVersion || stamp.epoch > baseEpoch;
  }

  differs = ({ path, value }: FieldEdit): boolean => !sameValue(this.read(path), value);

  conflicts = (edit: FieldEdit): boolean => this.differs(edit) && this.overtaken(edit.path);

  /** Parts `changes` into what applies and what loses. What the record already says is neither. */
  split<Changes extends object>(
    changes: Changes,
    loses = this.conflicts,
  ): { applied: Changes; lost: FieldEdit[] } {
    const lost: FieldEdit[] = [];
    const agreed: string[] = [];
    const applied = filterChanges(changes, (edit) => {
      if (loses(edit)) lost.push(edit);
      else if (this.differs(edit)) return true;
      else if (this.overtaken(edit.path)) agreed.push(edit.path);
      return false;
    });
    // A device that sent the current value knows it, so its next edit of that field is not blind.
    for (const path of agreed) {
      const stamp = this.stamps[path]!;
      this.stamps[path] = { ...stamp, devices: [...stamp.devices, this.deviceId] };
    }
    return { applied, lost };
  }

  stamp(changes: object, version: number, epoch: string): void {
    for (const { path } of editsOf(changes)) this.stamps[path] = { version, epoch, devices: [this.deviceId] };
  }
}
