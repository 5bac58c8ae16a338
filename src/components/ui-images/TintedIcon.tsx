import React from 'react';
import { Image, type ImageRequireSource } from 'react-native';

export interface TintedIconProps {
  source: ImageRequireSource;
  size: number;
  colour: string;
}

export function TintedIcon({
  source,
  size,
  colour,
}: TintedIconProps): React.JSX.Element {
  return (
    <Image
      aria-hidden
      source={source}
      fadeDuration={0}
      tintColor={colour}
      style={{ width: size, height: size }}
    />
  );
}
