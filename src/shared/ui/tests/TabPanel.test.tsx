import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { TabPanel } from '../TabPanel';

const createPanel = isActive => (
  <TabPanel isActive={isActive}>
    <Text>Content</Text>
  </TabPanel>
);
const queryMountedContent = () => screen.queryByText('Content', { includeHiddenElements: true });

test('a tab that was never active mounts nothing', () => {
  render(createPanel(false));
  expect(queryMountedContent()).toBeNull();
});

test('a visited tab stays mounted, hidden from screen readers', () => {
  render(createPanel(true));
  screen.rerender(createPanel(false));
  expect(queryMountedContent()).not.toBeVisible();
});
