import { round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { FileSpreadsheetIcon } from '../../../components/icons';
import { Card, IconTile, ProgressBar, Row, TextLink, Titles } from '../../../components/ui';
import { colors } from '../../../theme';
import type { ChosenFile } from '../chooseFile';

interface Props {
  file: ChosenFile;
  /** What the server will be doing once the file has arrived, while a call is under way. */
  activity: string | false;
  sentShare: number;
  onChange: () => void;
  children: ReactNode;
}

export function FileCard({ file, activity, sentShare, onChange, children }: Props) {
  const { t } = useTranslation();
  const percent = Math.floor(sentShare * 100);
  const progress = activity && (percent < 100 ? t('imports.sending', { percent }) : activity);
  const kilobytes = Math.ceil(file.content.size / 1024);
  const size =
    kilobytes < 1024
      ? t('imports.kilobytes', { size: kilobytes })
      : t('imports.megabytes', { size: round(kilobytes / 1024, 1) });

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={FileSpreadsheetIcon} />
        <Titles title={file.name} subtitle={progress || size} />
        {progress ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <TextLink label={t('imports.change')} onPress={onChange} />
        )}
      </Row>
      {progress && <ProgressBar label={progress} share={sentShare} />}
      {children}
    </Card>
  );
}
