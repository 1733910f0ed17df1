import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Notice } from '../ui/Notice';
import { useFailedOperation } from './useFailedOperation';

/** Says why a change to the post or task `rowId` was not sent. */
export function FailedChangeNotice({ rowId }: { rowId: string }) {
  const navigation = useAppNavigation();
  const operation = useFailedOperation(rowId);
  if (!operation) return null;
  return (
    <Notice
      icon={TriangleAlert}
      tone="danger"
      message={operation.userMessage ?? "A change wasn't sent."}
      action={{ label: 'Review', onPress: () => navigation.navigate('UnsentChanges') }}
      className="mb-3"
    />
  );
}
