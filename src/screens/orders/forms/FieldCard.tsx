import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { spacing } from '../../../constants/theme';

interface FieldCardProps {
  title: string;
  children: ReactNode;
}

export function FieldCard({ title, children }: FieldCardProps): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
