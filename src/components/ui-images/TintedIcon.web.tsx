import React from 'react';
import type { TintedIconProps } from './TintedIcon';

/** A mask, as react-native-web's Image makes an SVG filter for every tint. */
export function TintedIcon({
  source,
  size,
  colour,
}: TintedIconProps): React.JSX.Element {
  const style = {
    flex: 'none',
    width: size,
    height: size,
    background: colour,
    mask: `url("${source}") center / contain`,
  };
  return <span aria-hidden style={style} />;
}
