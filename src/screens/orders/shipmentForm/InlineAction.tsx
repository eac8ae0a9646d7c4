import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { spacing } from '../../../constants/theme';

/** A text button that is aligned with the fields of its card. */
export function InlineAction(props: ComponentProps<typeof Button>): ReactElement {
  return <Button {...props} variant="text" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', margin: -spacing.sm },
});
