import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from './announcement.ts';

/** Unseen words that a screen reader says whenever they change. */
export function Announcer({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="status" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
