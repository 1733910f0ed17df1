import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Platform } from 'react-native';
import { version } from '../../../../package.json';
import { useServices } from '../../../shared/ports/services';
import { CardGroup, ListRow, SectionLabel, withErrorToast } from '../../../shared/ui';
import { useOpenPrivacyPolicy } from '../../auth';

export function HelpSection() {
  const { logger, fileSharer } = useServices();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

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
        <ListRow icon={ShieldCheck} title="Privacy policy" onPress={openPrivacyPolicy} />
      </CardGroup>
    </>
  );
}
