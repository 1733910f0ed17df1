import { defineScreen } from '../../shared/navigation/routes';
import { ExportScreen } from './screens/ExportScreen';
import { ReportScreen } from './screens/ReportScreen';

export const reportScreens = [
  defineScreen('Report', ReportScreen),
  defineScreen('Export', ExportScreen),
];
