import type { IssuedIngestKey } from '@domain/api/ingest';
import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CopyIcon } from '../../../components/icons';
import {
  Button,
  DetailHeader,
  FooterBar,
  FormSection,
  Notice,
  Screen,
  ScrollBody,
  showToast,
  Text,
} from '../../../components/ui';
import { useServerUrl } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { colors, radii, spacing } from '../../../theme';
import { curlCommand } from '../curlCommand';

interface Props {
  issued: IssuedIngestKey;
  deviceId?: string;
}

export function IssuedKey({ issued, deviceId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const serverUrl = useServerUrl() ?? '';

  const copyable = (text: string, label: string) => (
    <>
      <Text selectable variant="code" style={styles.code}>
        {text}
      </Text>
      <Button
        size="small"
        variant="quiet"
        icon={CopyIcon}
        label={label}
        onPress={() => {
          Clipboard.setString(text);
          showToast({ tone: 'success', title: t('ingestKeys.copied') });
        }}
      />
    </>
  );

  return (
    <Screen>
      <DetailHeader title={issued.name} subtitle={t('ingestKeys.add')} leave="close" />
      <ScrollBody>
        <FormSection title={t('ingestKeys.key')}>
          <Notice tone="warning" message={t('ingestKeys.shownOnce')} />
          {copyable(issued.key, t('ingestKeys.copyKey'))}
        </FormSection>
        <FormSection title={t('ingestKeys.command')}>
          <Text variant="prose">
            {t(deviceId ? 'ingestKeys.commandHint' : 'ingestKeys.commandHintWithoutDevice')}
          </Text>
          {copyable(curlCommand(serverUrl, issued.key, deviceId), t('ingestKeys.copyCommand'))}
        </FormSection>
      </ScrollBody>
      <FooterBar>
        <Button grow={1} label={t('common.done')} onPress={navigation.goBack} />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { padding: spacing.md, borderRadius: radii.box, backgroundColor: colors.brandTile },
});
