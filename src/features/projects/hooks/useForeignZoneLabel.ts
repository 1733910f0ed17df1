import { useQuery } from '@tanstack/react-query';
import { useSync } from '../../../shared/session/hooks';
import { formatForeignZone } from '../domain/timeZones';

/** Names a listed project's time zone, unless the phone is in it. */
export function useForeignZoneLabel(projectId: string): string | undefined {
  const { data: timeZone } = useQuery({
    ...useSync().cache.projects.query,
    select: entry => entry.value?.find(({ id }) => id === projectId)?.timeZone,
  });
  return timeZone && formatForeignZone(timeZone);
}
