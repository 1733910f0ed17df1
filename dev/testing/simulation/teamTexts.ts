import { findMarkers } from './intents';

/** The texts that were written under "Team only", and that nobody entitled to has shared since. */
export class TeamTexts {
  private readonly authorIdsByMarker = new Map<string, string>();

  /** Records `content` if its author's screen showed `visibility` as team-only. */
  recordWrite(user, visibility: string, content): void {
    if (visibility !== 'team') return;
    for (const marker of findMarkers(content)) this.authorIdsByMarker.set(marker, user.id);
  }

  /** `user` chose to show `seenContent` to everyone. Only a Pro can do that for other authors. */
  recordSharing(user, isPro: boolean, seenContent): void {
    for (const marker of findMarkers(seenContent)) {
      if (isPro || this.authorIdsByMarker.get(marker) === user.id)
        this.authorIdsByMarker.delete(marker);
    }
  }

  listLeakedMarkers(clientReply: string): string[] {
    return findMarkers(clientReply).filter(marker => this.authorIdsByMarker.has(marker));
  }
}
