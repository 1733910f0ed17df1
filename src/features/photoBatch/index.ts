import { defineScreen } from '../../shared/navigation/routes';
import { cameraOptions } from '../photos';
import { BatchCameraScreen } from './screens/BatchCameraScreen';
import { BatchReviewScreen } from './screens/BatchReviewScreen';

export { BatchCameraButton } from './components/BatchCameraButton';

export const photoBatchScreens = [
  defineScreen('BatchCamera', BatchCameraScreen, cameraOptions),
  defineScreen('BatchReview', BatchReviewScreen),
];
