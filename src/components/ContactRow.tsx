import type { ReactElement } from 'react';

import { t } from '../i18n';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface ContactRowProps {
  name: string;
  subtitle?: string;
  /** Adds the chat button. */
  onOpenChat?: () => void;
}

/** A person or a company. */
export function ContactRow({ name, subtitle, onOpenChat }: ContactRowProps): ReactElement {
  return (
    <ListRow
      left={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      control={
        onOpenChat && (
          <IconButton
            variant="tinted"
            icon="chatbubble-outline"
            iconSize={20}
            accessibilityLabel={t('common.actions.chatWith', { name })}
            onPress={onOpenChat}
          />
        )
      }
    />
  );
}
