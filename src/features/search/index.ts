import { defineScreen } from '../../shared/navigation/routes';
import { SearchScreen } from './screens/SearchScreen';

export const searchScreens = [defineScreen('Search', SearchScreen, { animation: 'fade' })];
