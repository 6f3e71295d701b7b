import { useTranslation } from 'react-i18next';
import { useEditRule } from '../../../api/rules';
import { CopyIcon } from '../../../components/icons';
import { ArchiveButton } from '../../../components/records';
import { Card, MenuRow } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  id: string;
  hasChanges: boolean;
}

export function RuleActions({ id, hasChanges }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [edit] = useEditRule();
  return (
    <>
      <Card rows>
        <MenuRow
          opens
          icon={CopyIcon}
          label={t('workflows.form.copy')}
          detail={hasChanges ? t('workflows.form.saveBeforeCopying') : undefined}
          disabled={hasChanges}
          onPress={() => navigation.navigate('CopyRule', { id })}
        />
      </Card>
      <ArchiveButton
        label={t('workflows.form.archive')}
        question={t('workflows.form.archiveQuestion')}
        consequence={t('workflows.form.archiveConsequence')}
        archive={() => edit({ id, archived: true })}
      />
    </>
  );
}
