import type { Pin } from '../../../shared/api/types';
import { createScreenRequests } from '../../../shared/navigation/screenRequests';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

const { sendRequest, resolveRequest } = createScreenRequests<Pin | undefined>();

export const resolvePinRequest = resolveRequest;

/** Returns a function that opens the plans to place or move a pin. It resolves nothing on cancel. */
export function usePinPicker(projectId: string) {
  const navigation = useAppNavigation();
  return (pin: Pin | null) =>
    sendRequest(requestId => navigation.navigate('PinPicker', { projectId, requestId, pin }));
}
