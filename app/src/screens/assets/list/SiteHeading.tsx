import type { Site } from '@domain/api/sites';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChevronDownIcon,
  ChevronUpIcon,
  Icon,
  MapPinIcon,
  PencilIcon,
} from '../../../components/icons';
import { IconButton, Row, Text, Touchable } from '../../../components/ui';
import { useCan } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { sizes, spacing } from '../../../theme';

export type SiteCount = Pick<Site, 'id' | 'name' | 'assetCount'>;

interface Props {
  site: SiteCount;
  open: boolean;
  onToggle?: (site: SiteCount) => void;
}

export function SiteHeading({ site, open, onToggle }: Props) {
  const { id, name, assetCount } = site;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useCan('manageAssets');

  const words = (
    <>
      <Icon icon={MapPinIcon} color="brand" />
      <Text role="heading" variant="section" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="secondary">
        {t('assets.count', { count: assetCount })}
      </Text>
    </>
  );

  return (
    <Row gap="xxs" style={styles.heading}>
      {onToggle && assetCount > 0 ? (
        <Touchable aria-expanded={open} onPress={() => onToggle(site)} style={styles.words}>
          {words}
          <Icon icon={open ? ChevronUpIcon : ChevronDownIcon} color="muted" size={18} />
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {canManage && (
        <IconButton
          variant="plain"
          icon={PencilIcon}
          label={t('sites.editNamed', { name })}
          onPress={() => navigation.navigate('SiteForm', { id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as a touch target, which already parts it from the card below.
  heading: { marginBottom: -spacing.md },
  words: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
  },
  name: { flex: 1, marginVertical: spacing.sm },
});
