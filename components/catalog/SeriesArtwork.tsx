import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ARTWORK_SIZE, ARTWORK_WAVE, SERIES_ARTWORK, USER_COURSE_ARTWORK } from '@/constants/seriesArtwork';
import { isCourseSeries } from '@/domain/catalog/series';

type SeriesArtworkProps = {
  /** Null for a course made by a user. */
  series: string | null;
  size?: number;
};

export function SeriesArtwork({ series, size = 56 }: SeriesArtworkProps): ReactElement {
  const { gradient, shapes } = isCourseSeries(series) ? SERIES_ARTWORK[series] : USER_COURSE_ARTWORK;

  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={{ width: size, height: size, borderRadius: size / 4, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}>
        {[ARTWORK_WAVE, ...shapes].map((shape, index) => (
          <Path
            key={index}
            fill="none"
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...shape}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
