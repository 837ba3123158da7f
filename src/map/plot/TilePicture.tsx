import { memo, useId } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { FeColorMatrix, Filter, Image as SvgImage } from 'react-native-svg';
import { TILE_DP } from '../../lib/tiles/mercator';
import { useThemeName } from '../../theme/theme';

/** Brightness by ITU-R BT.709, dimmed so that the trail stays the brightest thing on the chart. */
const DIMMED_LUMA = [0.2126, 0.7152, 0.0722].map((share) => share * 0.7);
const NO_GREEN_OR_BLUE = [...Array<number>(10).fill(0), 0, 0, 0, 1, 0];
const PHOTO_IN_RED = [...DIMMED_LUMA, 0, 0, ...NO_GREEN_OR_BLUE];
const PAPER_IN_RED = [...DIMMED_LUMA.map((share) => -share), 0, 0.7, ...NO_GREEN_OR_BLUE];
/** Phones filter in sRGB; browsers must be told to. */
const IN_SRGB = { colorInterpolationFilters: 'sRGB' };

export const TilePicture = memo(function TilePicture({ url, photo }: { url: string; photo?: boolean }) {
  const id = useId().replace(/\W/g, '');
  if (useThemeName() !== 'night') return <Image source={{ uri: url }} fadeDuration={0} style={styles.tile} />;
  return (
    <Svg width={TILE_DP} height={TILE_DP}>
      <Filter id={id} x="0%" y="0%" width="100%" height="100%" {...IN_SRGB}>
        <FeColorMatrix type="matrix" values={(photo ? PHOTO_IN_RED : PAPER_IN_RED).join(' ')} />
      </Filter>
      <SvgImage href={{ uri: url }} width={TILE_DP} height={TILE_DP} filter={`url(#${id})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({ tile: { width: TILE_DP, height: TILE_DP } });
