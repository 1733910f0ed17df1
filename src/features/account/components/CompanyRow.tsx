import Building2 from 'lucide-react-native/icons/building-2';
import type { User } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { Card, ListRow } from '../../../shared/ui';
import { useProjectList } from '../../projects';

/** Hidden from someone who only takes part in other people's projects and has no company. */
export function CompanyRow({ user }: { user: User }) {
  const navigation = useAppNavigation();
  const projects = useProjectList().value ?? [];
  const isGuest = projects.length > 0 && projects.every(project => project.role !== 'pro');
  if (isGuest && !user.companyName && !user.companyLogoUrl) return null;
  return (
    <Card className="mt-3">
      <ListRow
        icon={Building2}
        title="Company"
        subtitle={user.companyName ?? 'Put your name and logo on PDFs and e-mails'}
        onPress={() => navigation.navigate('Company')}
      />
    </Card>
  );
}
