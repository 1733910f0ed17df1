/** Matches the unique text that the simulated users put in each write. */
export const MARKER_PATTERN = /marker\d+x/g;

export function findMarkers(value): string[] {
  return JSON.stringify(value).match(MARKER_PATTERN) ?? [];
}

/** What the users have saved, so that the final check can tell a loss from their own choice. */
export class Intents {
  private markerCount = 0;
  /** The ids of the row that holds each marker and of the rows that own it. */
  private readonly ownerIdsByMarker = new Map<string, string[]>();
  private readonly abandonedNames = new Set<string>();

  createMarker(...ownerIds: string[]): string {
    const marker = `marker${++this.markerCount}x`;
    this.ownerIdsByMarker.set(marker, ownerIds);
    return marker;
  }

  /** Records markers or row ids that their user replaced, deleted or discarded before sending. */
  abandon(...names: string[]): void {
    for (const name of names) this.abandonedNames.add(name);
  }

  listExpectedMarkers(): string[] {
    return [...this.ownerIdsByMarker].flatMap(([marker, ownerIds]) =>
      [marker, ...ownerIds].some(name => this.abandonedNames.has(name)) ? [] : [marker],
    );
  }
}
