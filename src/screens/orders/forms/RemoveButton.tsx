import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '../../../components/IconButton';

export function RemoveButton(
  props: Pick<IconButtonProps, 'accessibilityLabel' | 'onPress'>,
): ReactElement {
  return <IconButton icon="trash-outline" color="textSecondary" iconSize={20} {...props} />;
}
