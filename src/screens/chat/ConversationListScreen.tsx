import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { QueryList } from '../../containers/QueryList';
import { TabHeader } from '../../containers/TabHeader';
import { useConversations } from '../../hooks/conversations';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import { ConversationRow } from './ConversationRow';

const MIN_COMPANY_COUNT_FOR_SEARCH = 8;

export function ConversationListScreen(): ReactElement {
  const navigation = useNavigation();
  const companyCount = useCurrentUser().managedCompanies.length;
  const [searchText, setSearchText] = useState('');
  const query = useConversations(searchText);
  const noMatch = {
    title: t('chat.conversations.noMatchTitle'),
    hint: t('chat.conversations.noMatchHint'),
    onClear: () => setSearchText(''),
  };

  return (
    <Screen>
      <TabHeader title={t('common.navigation.chat')} />
      {companyCount >= MIN_COMPANY_COUNT_FOR_SEARCH && (
        <Panel variant="toolbar">
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('chat.conversations.search')}
          />
        </Panel>
      )}
      <QueryList
        query={query}
        getKey={(conversation) => conversation.companyId}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            onPress={() => navigation.navigate('Chat', { companyId: conversation.companyId })}
          />
        )}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('chat.conversations.emptyTitle'),
          hint: t('chat.conversations.emptyHint'),
        }}
        noMatch={searchText ? noMatch : undefined}
      />
    </Screen>
  );
}
