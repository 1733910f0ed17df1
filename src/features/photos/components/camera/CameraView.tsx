import { ActivityIndicator, View } from 'react-native';
import { fitAspectRatio } from '../../../../shared/imaging/geometry';
import { useServices } from '../../../../shared/ports/services';
import { Text, useColors } from '../../../../shared/ui';
import { useViewSize } from '../../../../shared/ui/useViewSize';
import { useCamera } from '../../hooks/useCamera';
import type { CameraScreenState } from '../../hooks/useCameraScreen';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { DarkChip } from '../DarkChip';
import { DarkScreen } from '../DarkScreen';
import { ThirdsGrid } from '../ThirdsGrid';
import { SettingsBar, ShutterBar } from './CameraBars';
import { CameraProblemView } from './CameraProblemView';

/** The choice between one shot and a series, and during a series its count. */
function SeriesControl({ screen }: { screen: CameraScreenState }) {
  const { shots, limit, isSeries } = screen;
  if (limit === 1) return null;
  if (shots.length > 0) {
    return (
      <View role="status" aria-live="polite" className="rounded-full bg-night-raised px-3.5 py-2">
        <Text variant="secondary" weight="medium" color="onPrimary" maxFontSizeMultiplier={1.4}>
          {`${shots.length} of ${limit}`}
        </Text>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Number of photos" className="flex-row gap-2">
      {[false, true].map(isSeriesOption => (
        <DarkChip
          key={String(isSeriesOption)}
          label={isSeriesOption ? 'Several' : 'One photo'}
          isSelected={isSeries === isSeriesOption}
          onPress={() => screen.setIsSeries(isSeriesOption)}
        />
      ))}
    </View>
  );
}

function StartingIndicator() {
  return (
    <View className="absolute inset-0 items-center justify-center gap-3">
      <ActivityIndicator aria-hidden color={useColors().nightMuted} />
      <Text variant="secondary" color="nightMuted">
        Starting the camera…
      </Text>
    </View>
  );
}

export function CameraView({ screen }: { screen: CameraScreenState }) {
  const { Viewfinder } = useServices().camera;
  const { viewfinderProps, controls } = useCamera(screen.addShot);
  const { size, onLayout } = useViewSize();
  const isLandscape = useIsLandscape();
  if (controls.problem) {
    return (
      <DarkScreen>
        <CameraProblemView problem={controls.problem} screen={screen} controls={controls} />
      </DarkScreen>
    );
  }
  const shutterBar = <ShutterBar screen={screen} controls={controls} />;
  return (
    <DarkScreen footer={!isLandscape && shutterBar}>
      <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
        <SettingsBar screen={screen} controls={controls} />
        <View className="flex-1">
          <View className="flex-1 items-center justify-center" onLayout={onLayout}>
            <View
              className="absolute overflow-hidden bg-black"
              style={size && fitAspectRatio(isLandscape ? 4 / 3 : 3 / 4, size)}
            >
              {viewfinderProps && (
                <Viewfinder key={viewfinderProps.position} {...viewfinderProps} />
              )}
              {controls.isGridVisible && controls.isStarted && <ThirdsGrid />}
              {controls.isCapturing && <View className="absolute inset-0 bg-black/50" />}
              {!controls.isStarted && <StartingIndicator />}
            </View>
          </View>
          <View
            className={`h-12 items-center justify-end self-center ${isLandscape ? 'absolute bottom-2' : ''}`}
          >
            <SeriesControl screen={screen} />
          </View>
        </View>
        {isLandscape && shutterBar}
      </View>
    </DarkScreen>
  );
}
