import { skipToken } from '@reduxjs/toolkit/query/react';
import { type IssuedIngestKey, newIngestKeySchema } from '@domain/api/ingest';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateIngestKey } from '../../api/ingestKeys';
import { useSensors } from '../../api/sensors';
import { FormScreen, FormSection, Text, TextField, useZodForm } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { IssuedKey } from './components/IssuedKey';

export function IngestKeyFormScreen({ route }: ScreenProps<'IngestKeyForm'>) {
  const { t } = useTranslation();
  const form = useZodForm(newIngestKeySchema, { name: '' });
  const [create] = useCreateIngestKey();
  const [issued, setIssued] = useState<IssuedIngestKey>();

  // A made-up value must not land in the history of a sensor that is at work.
  const sensors = useSensors(route.params ? skipToken : {});
  const unused = sensors.items.find(sensor => sensor.lastReadingAt === null && !sensor.readByHand);

  if (issued) {
    return (
      <IssuedKey issued={issued} deviceId={route.params?.deviceId ?? unused?.externalDeviceId} />
    );
  }
  return (
    <FormScreen
      creating
      title={t('ingestKeys.add')}
      form={form}
      submitLabel={t('ingestKeys.create')}
      onSubmit={create}
      onSaved={setIssued}
    >
      <FormSection>
        <Text variant="prose">{t('ingestKeys.purpose')}</Text>
        <TextField
          required
          control={form.control}
          name="name"
          label={t('ingestKeys.name')}
          hint={t('ingestKeys.nameHint')}
        />
      </FormSection>
    </FormScreen>
  );
}
