import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Label from './Label';

type Props = { title: string; children: ReactNode };

export default function SectionCard({ title, children }: Props) {
  return (
    <Card style={styles.card}>
      <Label role="heading" bold>
        {title}
      </Label>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
