import { defineScreen, editorOptions, viewerOptions } from '../../shared/navigation/routes';
import { PinPickerScreen } from './screens/PinPickerScreen';
import { SheetComparisonScreen } from './screens/SheetComparisonScreen';
import { SheetScreen } from './screens/SheetScreen';

export { PlanScreen } from './screens/PlanScreen';

export const planScreens = [
  defineScreen('Sheet', SheetScreen, viewerOptions),
  defineScreen('SheetComparison', SheetComparisonScreen, viewerOptions),
  defineScreen('PinPicker', PinPickerScreen, { ...editorOptions, orientation: 'default' }),
];
