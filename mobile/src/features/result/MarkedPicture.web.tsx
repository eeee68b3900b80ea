import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { useQuery } from '@tanstack/react-query';
import type { MarkedPictureProps } from './SkiaPicture';

async function loadPicture() {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return { Picture: (await import('./SkiaPicture')).default };
}

/** Skia can only be imported once CanvasKit has loaded. Until then, or if it never does, the quote stands alone. */
export function MarkedPicture(props: MarkedPictureProps) {
  const { data } = useQuery({
    queryKey: ['canvaskit'],
    queryFn: loadPicture,
    staleTime: Infinity,
    networkMode: 'offlineFirst',
  });
  return data ? <data.Picture {...props} /> : null;
}
