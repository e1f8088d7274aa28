import type { ImportReport } from '../../../../domain';

const PLACES_SHOWN = 10;

/** The features that an import leaves out, by cause. */
export class Skips {
  private readonly groups = new Map<string, ImportReport['skipped'][number]>();

  add(place: number, reason: string): void {
    const group = this.groups.get(reason) ?? { reason, count: 0, features: [] };
    this.groups.set(reason, group);
    group.count += 1;
    group.features = [...group.features, place].sort((a, b) => a - b).slice(0, PLACES_SHOWN);
  }

  countOf(reason: string): number {
    return this.groups.get(reason)?.count ?? 0;
  }

  list(): ImportReport['skipped'] {
    return [...this.groups.values()];
  }
}
