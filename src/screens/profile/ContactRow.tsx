import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';

interface ContactRowProps {
  name: string;
  email?: string;
  onOpenChat: () => void;
}

export function ContactRow({ name, email, onOpenChat }: ContactRowProps): ReactElement {
  return (
    <ListRow
      left={<Avatar name={name} />}
      title={name}
      subtitle={email}
      control={
        <IconButton
          variant="tinted"
          icon="chatbubble-outline"
          iconSize={20}
          accessibilityLabel={t('profile.manager.chat', { name })}
          onPress={onOpenChat}
        />
      }
    />
  );
}
