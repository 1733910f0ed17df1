import Archive from 'lucide-react-native/icons/archive';
import { Notice } from '../../../shared/ui/Notice';

export function ArchivedNotice({ className }: { className?: string }) {
  return (
    <Notice
      icon={Archive}
      tone="info"
      message="This project is archived and read-only."
      className={className}
    />
  );
}
