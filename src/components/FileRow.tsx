import type { ReactElement, ReactNode } from 'react';

import { FileTypeBadge } from './FileTypeBadge';
import { IconButton, type IconButtonProps } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { ProgressBar } from './ProgressBar';

interface FileRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'onPress' | 'accessibilityLabel' | 'children'
> {
  /** Selects the type badge: a name with an extension, or the extension alone. */
  fileName: string;
  /** Replaces the type badge. */
  thumbnail?: ReactNode;
  /** A fraction from 0 to 1. Replaces the subtitle during a transfer. */
  progress?: number;
  action?: IconButtonProps;
  /** A plain button before `action`. */
  secondaryAction?: IconButtonProps;
}

export function FileRow({
  fileName,
  thumbnail,
  progress,
  action,
  secondaryAction,
  subtitle,
  children,
  ...rowProps
}: FileRowProps): ReactElement {
  const isTransferring = progress !== undefined;
  return (
    <ListRow
      {...rowProps}
      subtitle={isTransferring ? undefined : subtitle}
      left={thumbnail ?? <FileTypeBadge fileName={fileName} />}
      control={
        (action ?? secondaryAction) && (
          <>
            {secondaryAction && (
              <IconButton color="textSecondary" iconSize={20} {...secondaryAction} />
            )}
            {action && <IconButton variant="tinted" {...action} />}
          </>
        )
      }
    >
      {isTransferring && <ProgressBar progress={progress} accessibilityLabel={rowProps.title} />}
      {children}
    </ListRow>
  );
}
