import { PixelRatio, View } from 'react-native';
import { limitSize, scaleSize } from '../../../../shared/imaging/geometry';
import { getOutputSize } from '../../domain/photoEdit';
import type { PhotoEditorState } from '../../hooks/usePhotoEditor';
import { MarkupSvg } from './MarkupSvg';

const OVERLAY_MAX_SIDE = 2048;

/**
 * Mounts each photo's markup at the resolution of its file, for rasterizing. Android rasterizes
 * only a view that it has drawn, so these are covered by an opaque layer instead of being hidden.
 */
export function OverlaySources({ editor }: { editor: PhotoEditorState }) {
  return (
    <View aria-hidden className="absolute left-0 top-0 h-1 w-1 overflow-hidden">
      {editor.photos.map(photo => {
        if (photo.status !== 'ready' || photo.edit.marks.length === 0) return null;
        const { uri } = photo.original;
        const pixelSize = limitSize(getOutputSize(photo.edit), OVERLAY_MAX_SIDE);
        // In whole points: without a maximum, limitSize only rounds.
        const size = limitSize(scaleSize(pixelSize, 1 / PixelRatio.get()), null);
        return (
          <View key={uri} className="absolute" style={size}>
            <MarkupSvg
              {...size}
              edit={photo.edit}
              svgRef={svg => editor.registerOverlay(uri, svg)}
            />
          </View>
        );
      })}
      <View className="absolute inset-0 bg-night" />
    </View>
  );
}
