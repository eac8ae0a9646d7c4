import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { splitAtLinks } from '../../utils/links';
import { showErrorToast } from '../../utils/toast';

function openLink(url: string): void {
  openURL(url).catch(() => showErrorToast(t('messaging.linkFailed')));
}

export function MessageBody({ body, isOwn }: { body: string; isOwn: boolean }): ReactElement {
  return (
    <Text selectable color={isOwn ? 'onAccent' : 'text'}>
      {splitAtLinks(body).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            key={index}
            role="link"
            color={isOwn ? 'onAccent' : 'accent'}
            onPress={() => openLink(text)}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
