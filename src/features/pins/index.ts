export { PinMarker } from './components/PinMarker';
export { SpotCard } from './components/SpotCard';
export { formatSpotLabel, locatePin } from './domain/spots';
export { resolvePinRequest, usePinPicker } from './hooks/usePinPicker';
export { usePlans, useSpot } from './hooks/usePlans';
