import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton, type Back } from '../../ui/back-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';

export interface PageHeaderProps {
  title: string;
  /** Rendered beside the title, such as a status pill. */
  badge?: ReactNode;
  subtitle?: string;
  back?: Back;
  /** A SearchField. It has a row of its own on a phone. */
  search?: ReactNode;
  /** Controls at the end of the header. They wrap below the title when they do not fit. */
  actions?: ReactNode;
  /** Why one of `actions` failed. */
  error?: string;
}

export function PageHeader({
  title,
  badge,
  subtitle,
  back,
  search,
  actions,
  error,
}: PageHeaderProps): ReactNode {
  const { isWide, isDesktop } = useBreakpoints();
  return (
    <Column gap="sm" justify="center" style={isWide ? styles.wideHeader : styles.phoneHeader}>
      <Row wrap justify="space-between">
        <Row gap="xs" style={styles.shrinkable}>
          {back ? <BackButton back={back} /> : null}
          <View style={[styles.shrinkable, isWide && styles.wideTitles]}>
            <Row wrap gap={isWide ? 'md' : 'sm'} style={styles.shrinkable}>
              <Text variant={isWide ? 'title' : 'heading'} heading={1}>
                {title}
              </Text>
              {badge}
            </Row>
            {subtitle ? (
              <Text variant={isWide ? 'secondary' : 'caption'} weight={500} color="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
        </Row>
        <Row wrap style={styles.shrinkable}>
          {isWide && search ? <View style={{ width: isDesktop ? 320 : 288 }}>{search}</View> : null}
          {actions}
        </Row>
      </Row>
      {isWide ? null : search}
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  wideHeader: {
    minHeight: 80,
    paddingHorizontal: space.xl,
    paddingTop: space.gutter,
    paddingBottom: space.md,
  },
  phoneHeader: {
    minHeight: 60,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  wideTitles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  shrinkable: { flexShrink: 1 },
});
