import { useRef } from 'react';
import type Svg from 'react-native-svg';

const RASTER_TIMEOUT_MS = 15_000;

function rasterizeSvg(svg: Svg): Promise<string> {
  return new Promise((resolve, reject) => {
    // The native module never calls back when it cannot find the view.
    const timer = setTimeout(
      () => reject(new Error(`Svg.toDataURL did not answer within ${RASTER_TIMEOUT_MS} ms`)),
      RASTER_TIMEOUT_MS,
    );
    // Without a size it renders at the view's own. iOS would not scale the drawing to another.
    svg.toDataURL(base64 => {
      clearTimeout(timer);
      if (base64) resolve(base64);
      else reject(new Error('Svg.toDataURL returned no image'));
    });
  });
}

/** Turns each photo's mounted markup into the PNG that is flattened into it. */
export function useOverlays() {
  const svgs = useRef(new Map<string, Svg | null>());
  return {
    registerOverlay: (photoUri: string, svg: Svg | null) => void svgs.current.set(photoUri, svg),

    rasterizeOverlay: async (photoUri: string): Promise<string> => {
      const svg = svgs.current.get(photoUri);
      if (!svg) throw new Error(`No markup is mounted for photoUri "${photoUri}"`);
      return rasterizeSvg(svg);
    },
  };
}
