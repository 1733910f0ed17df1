import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../../shared/ui';
import { formatSpotLabel, usePinPicker, usePlans, useSpot } from '../../../pins';
import type { TaskForm } from '../../hooks/useTaskForm';
import { FieldRow } from './FieldRow';

/** Where the task is on a plan. It is absent until the project has one. */
export function PinField({ projectId, form }: { projectId: string; form: TaskForm }) {
  const pin = useWatch({ control: form.control, name: 'pin' });
  const spot = useSpot(projectId, pin);
  const pickPin = usePinPicker(projectId);
  const hasPlans = usePlans(projectId).length > 0;
  if (!hasPlans && !spot) return null;
  return (
    <Card className="mt-3">
      <FieldRow
        icon={MapPin}
        label="Pin"
        value={spot && formatSpotLabel(spot)}
        placeholder="Place on a plan"
        onPress={() => void pickPin(pin).then(newPin => newPin && form.setValue('pin', newPin))}
        onClear={() => form.setValue('pin', null)}
      />
    </Card>
  );
}
