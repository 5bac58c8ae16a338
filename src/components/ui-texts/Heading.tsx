import React from 'react';
import { Words, type WordsProps } from './Words';

interface HeadingProps extends WordsProps {
  level?: 1 | 2 | 3;
}

export function Heading({
  level = 2,
  ...rest
}: HeadingProps): React.JSX.Element {
  return <Words role="heading" aria-level={level} variant="title" {...rest} />;
}
