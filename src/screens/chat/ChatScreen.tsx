import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useChatHistory } from '../../hooks/chat';
import { useCurrentUser } from '../../hooks/me';
import type { RootScreenProps } from '../../types/navigation';
import { ChatThread } from './ChatThread';
import { getCounterpart } from './getCounterpart';

export function ChatScreen({ route }: RootScreenProps<'Chat'>): ReactElement {
  const user = useCurrentUser();
  // Every route that a manager can open names the company.
  const companyId = route.params?.companyId ?? user.company?.id ?? '';
  const query = useChatHistory(companyId);
  const counterpart = getCounterpart(user, companyId, query.data?.messages ?? []);

  return (
    <Screen avoidsKeyboard>
      <StackHeader
        title={counterpart.name}
        subtitle={counterpart.description}
        right={counterpart.hasAvatar && <Avatar name={counterpart.name} size={34} />}
      />
      <QueryView query={query} skeleton="thread">
        {(history) => (
          <ChatThread
            key={companyId}
            companyId={companyId}
            history={history}
            counterpart={counterpart}
          />
        )}
      </QueryView>
    </Screen>
  );
}
