import { ActivityIndicator, View } from 'react-native';
import { formatCount } from '../../../../shared/format/text';
import { fitAspectRatio } from '../../../../shared/imaging/geometry';
import { useServices } from '../../../../shared/ports/services';
import { Text, useColors } from '../../../../shared/ui';
import { useViewSize } from '../../../../shared/ui/useViewSize';
import type { CameraSession } from '../../domain/cameraSession';
import { useCamera } from '../../hooks/useCamera';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { DarkChip } from '../DarkChip';
import { DarkScreen } from '../DarkScreen';
import { ThirdsGrid } from '../ThirdsGrid';
import { SettingsBar, ShutterBar } from './CameraBars';
import { CameraProblemView } from './CameraProblemView';

function formatShotCount(shotCount: number, limit: number | undefined): string {
  if (limit) return `${shotCount} of ${limit}`;
  return shotCount > 0 ? formatCount(shotCount, 'photo') : 'Take as many as you need';
}

/** The choice between one shot and a series, and during a series its count. */
function SeriesControl({ session }: { session: CameraSession }) {
  const { shotCount, limit, seriesChoice } = session;
  if (limit === 1) return null;
  if (shotCount > 0 || !seriesChoice) {
    return (
      <View role="status" aria-live="polite" className="rounded-full bg-night-raised px-3.5 py-2">
        <Text variant="secondary" weight="medium" color="onPrimary" maxFontSizeMultiplier={1.4}>
          {formatShotCount(shotCount, limit)}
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
          isSelected={seriesChoice.isSeries === isSeriesOption}
          onPress={() => seriesChoice.setIsSeries(isSeriesOption)}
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

export function CameraView({ session }: { session: CameraSession }) {
  const { Viewfinder } = useServices().camera;
  const { viewfinderProps, controls } = useCamera(session.addShot);
  const { size, onLayout } = useViewSize();
  const isLandscape = useIsLandscape();
  if (controls.problem) {
    return (
      <DarkScreen>
        <CameraProblemView problem={controls.problem} session={session} controls={controls} />
      </DarkScreen>
    );
  }
  const shutterBar = <ShutterBar session={session} controls={controls} />;
  return (
    <DarkScreen footer={!isLandscape && shutterBar}>
      <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
        <SettingsBar session={session} controls={controls} />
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
            <SeriesControl session={session} />
          </View>
        </View>
        {isLandscape && shutterBar}
      </View>
    </DarkScreen>
  );
}
