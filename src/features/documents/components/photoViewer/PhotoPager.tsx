import type { MediaRow } from '../../../../shared/sync/collections';
import { Pager } from '../../../../shared/ui/Pager';
import { PhotoPage } from './PhotoPage';

interface PhotoPagerProps {
  photos: MediaRow[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function PhotoPager({ photos, ...pagerProps }: PhotoPagerProps) {
  return (
    <Pager
      {...pagerProps}
      items={photos}
      renderPage={(photo, { pageIndex, ...pageProps }) => (
        <PhotoPage
          photo={photo}
          label={`Photo ${pageIndex + 1} of ${photos.length}`}
          {...pageProps}
        />
      )}
    />
  );
}
