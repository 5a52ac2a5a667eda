import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text.component';
import { Button } from './button.component';
import type { IconName } from './icon.component';
import { Row } from './stack.component';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <AppText
        role="heading"
        variant="section"
        color="muted"
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 4, marginBottom: -2 },
  title: { flex: 1 },
  // The touch target overlaps the gaps above and below instead of enlarging the header.
  action: { marginVertical: -14, marginEnd: -4 },
});
