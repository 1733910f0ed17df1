import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Platform } from 'react-native';
import { version } from '../../../../package.json';
import { useServices } from '../../../shared/ports/services';
import { CardGroup, ListRow, SectionLabel, withErrorToast } from '../../../shared/ui';

export function DiagnosticLogSection() {
  const { logger, fileSharer } = useServices();

  async function shareLog() {
    const log = (await logger.readLog()) || 'No errors recorded.';
    await fileSharer.shareText(`Kingpost ${version}, ${Platform.OS} ${Platform.Version}\n${log}`);
  }

  return (
    <>
      <SectionLabel label="Help" />
      <CardGroup>
        <ListRow
          icon={LifeBuoy}
          title="Share diagnostic log"
          subtitle="Recent errors, without your content"
          trailing={null}
          onPress={withErrorToast(shareLog)}
        />
      </CardGroup>
    </>
  );
}
