import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { sizes } from '../../constants/theme';
import type { OlderMessages } from '../../hooks/chat';
import { t } from '../../i18n';
import { checkOnline } from '../../services/networkToasts';

export function OlderMessagesStatus({ status, load }: OlderMessages): ReactElement | null {
  if (status === 'complete') return null;
  return (
    <View style={styles.container}>
      {status === 'loading' ? (
        <Spinner />
      ) : (
        <Button
          variant="text"
          label={t('chat.loadOlder')}
          onPress={() => checkOnline() && load()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
