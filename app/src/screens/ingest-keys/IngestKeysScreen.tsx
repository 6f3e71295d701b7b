import type { IngestKey } from '@domain/api/ingest';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIngestKeys, useRevokeIngestKey } from '../../api/ingestKeys';
import { KeyRoundIcon, Trash2Icon } from '../../components/icons';
import {
  attempt,
  Card,
  Dialog,
  IconButton,
  IconTile,
  ListScreen,
  Row,
  Titles,
} from '../../components/ui';
import { useHeld } from '../../hooks/useHeld';
import { useNow } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatAge, joinFacts } from '../../utils';

export function IngestKeysScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const list = useIngestKeys();
  const [revoke, { isSaving }] = useRevokeIngestKey();
  const [revoking, setRevoking] = useState<IngestKey>();
  const named = useHeld(revoking?.name) ?? '';
  const add = { label: t('ingestKeys.add'), onPress: () => navigation.navigate('IngestKeyForm') };

  async function confirm({ id }: IngestKey) {
    await attempt(() => revoke(id));
    setRevoking(undefined);
  }

  return (
    <>
      <ListScreen
        title={t('ingestKeys.title')}
        onBack={navigation.goBack}
        list={list}
        keyOf={key => key.id}
        renderItem={key => (
          <Card>
            <Row gap="md">
              <IconTile icon={KeyRoundIcon} />
              <Titles
                title={key.name}
                subtitle={joinFacts(
                  t('ingestKeys.endsIn', { lastFour: key.lastFour }),
                  key.lastUsedAt
                    ? t('ingestKeys.lastUsed', { age: formatAge(key.lastUsedAt, now) })
                    : t('ingestKeys.neverUsed'),
                )}
              />
              <IconButton
                variant="plain"
                icon={Trash2Icon}
                color="danger"
                label={t('ingestKeys.revokeNamed', { name: key.name })}
                onPress={() => setRevoking(key)}
              />
            </Row>
          </Card>
        )}
        empty={{
          icon: KeyRoundIcon,
          title: t('ingestKeys.emptyTitle'),
          message: t('ingestKeys.purpose'),
        }}
        add={add}
      />
      <Dialog
        destructive
        visible={!!revoking}
        loading={isSaving}
        title={t('ingestKeys.revokeQuestion', { name: named })}
        message={t('ingestKeys.revokeConsequence')}
        confirmLabel={t('ingestKeys.revoke')}
        onConfirm={() => revoking && confirm(revoking)}
        onCancel={() => setRevoking(undefined)}
      />
    </>
  );
}
