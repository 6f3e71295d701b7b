import type { FieldChange } from '@domain/field-changes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArrowRightIcon, Icon } from '../icons';
import { Row, Text } from '../ui';
import { describeChange } from './describeChange';

interface Props {
  change: FieldChange;
}

export function ChangeLine({ change }: Props) {
  const { t } = useTranslation();
  const { field, from, to } = describeChange(change, t);

  return (
    <Row wrap spread accessible aria-label={t('audit.fromTo', { field, from, to })}>
      <Text variant="caption" color="slate">
        {field}
      </Text>
      <Row wrap gap="xs" style={styles.shrink}>
        {change.from !== null && (
          <>
            <Text color="secondary" style={styles.shrink}>
              {from}
            </Text>
            <Icon icon={ArrowRightIcon} tone="muted" size={15} />
          </>
        )}
        <Text weight="heavy" style={styles.shrink}>
          {to}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
