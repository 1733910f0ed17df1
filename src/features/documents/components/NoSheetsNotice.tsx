import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { sheetFailureMessages } from '../../../shared/sheets/sheetNames';
import type { MediaRow } from '../../../shared/sync/collections';
import { queryKeys } from '../../../shared/sync/keys';
import { Notice } from '../../../shared/ui/Notice';

/** Says why the server could not read a PDF. A plan says so on its own screen. */
export function NoSheetsNotice({ file }: { file: MediaRow }) {
  const { api } = useSync();
  const [isDismissed, setIsDismissed] = useState(false);
  const { data } = useQuery({
    queryKey: queryKeys.projectResource(file.projectId, `sheets/${file.id}/${file.versionNumber}`),
    queryFn: () =>
      unwrapReply(api.GET('/media/{id}/sheets', { params: { path: { id: file.id } } })),
    enabled: file.mime === 'application/pdf' && !file.sheetSet && !file.localFile,
  });
  if (!data?.failure || isDismissed) return null;
  return (
    <Notice
      icon={Info}
      message={sheetFailureMessages[data.failure]}
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
      className="mx-4 mb-2"
    />
  );
}
