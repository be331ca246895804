import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import type { Size } from '../../domain/pattern/geometry';

/** Returns the pixel size of the image at `uri`, or null while it loads and if it cannot be read. */
export function useImageSize(uri: string): Size | null {
  const [measurement, setMeasurement] = useState<{ uri: string; size: Size } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    Image.getSize(
      uri,
      (width, height) => isCurrent && setMeasurement({ uri, size: { width, height } }),
      () => isCurrent && setMeasurement(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return measurement?.uri === uri ? measurement.size : null;
}
