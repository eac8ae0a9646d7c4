import type { ComponentProps, ReactElement } from 'react';

import { Text } from './Text';

const MAX_HERO_SIZE_LENGTH = 40;

type HeroTitleProps = ComponentProps<typeof Text> & { children: string };

/** The heading of a detail screen. A long one takes the next smaller size. */
export function HeroTitle(props: HeroTitleProps): ReactElement {
  const variant = props.children.length > MAX_HERO_SIZE_LENGTH ? 'title' : 'hero';
  return <Text role="heading" variant={variant} {...props} />;
}
