import type { ImportReport } from '../../../../domain';

const PLACES_SHOWN = 10;

/** The features that an import leaves out, by cause. */
export class Skips {
  private readonly groups = new Map<string, ImportReport['skipped'][number]>();

  add(place: number, reason: string): void {
    const group = this.groups.get(reason) ?? { reason, count: 0, features: [] };
    this.groups.set(reason, group);
    if (++group.count <= PLACES_SHOWN) group.features.push(place);
  }

  countOf(reason: string): number {
    return this.groups.get(reason)?.count ?? 0;
  }

  list(): ImportReport['skipped'] {
    return [...this.groups.values()];
  }
}
