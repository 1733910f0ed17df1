import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { SyncBanner } from '../components/SyncBanner';

jest.mock('../../../shared/navigation/useAppNavigation');
jest.mock('../hooks/useSyncStatus', () => ({
  useSyncStatus: () => ({ isOffline: true, waitingCount: 0, failedCount: 0 }),
}));

function renderBanner({ isFocused }) {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  jest.mocked(useAppNavigation).mockReturnValue({ isFocused: () => isFocused });
  render(<SyncBanner />);
  return announce;
}

test("the visible screen's banner is announced to screen readers", () => {
  expect(renderBanner({ isFocused: true })).toHaveBeenCalledWith(
    "You're offline. You can keep working.",
  );
});

test("a covered screen's banner is not announced", () => {
  expect(renderBanner({ isFocused: false })).not.toHaveBeenCalled();
});
