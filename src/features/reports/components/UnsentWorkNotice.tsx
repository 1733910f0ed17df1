import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { Notice } from '../../../shared/ui/Notice';

export function UnsentWorkNotice({ message }: { message: string | undefined }) {
  const navigation = useAppNavigation();
  if (!message) return null;
  return (
    <Notice
      icon={CloudUpload}
      tone="warning"
      message={message}
      action={{ label: 'View', onPress: () => navigation.navigate('UnsentChanges') }}
      className="mb-3"
    />
  );
}
