import { problemSchema } from '@domain/api/problems';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PriorityField } from '../../components/pickers';
import {
  Footnote,
  FormScreen,
  FormSection,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { useConnection } from '../../hooks/useConnection';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { problemReport } from '../../redux/queue/kinds/problemReport';
import { enqueuePhotos } from '../../redux/queue/queuedPhotos';
import { newId } from '../../services/newId';
import { DraftPhotos } from './components/DraftPhotos';

const schema = problemSchema.extend({ photos: z.array(z.string()) });

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOnline } = useConnection();
  const asset = { id: route.params.assetId, name: route.params.assetName };
  const form = useZodForm(schema, { title: '', description: '', priority: 'medium', photos: [] });
  const { control } = form;
  const { field: picked } = useController({ control, name: 'photos' });

  async function send({ photos, ...problem }: z.output<typeof schema>) {
    const orderId = newId();
    const report = problemReport.toItem({ orderId, asset, problem });
    await dispatch(enqueuePhotos({ orderId, subject: problem.title }, photos, [report]));
    showToast({
      title: t('problems.saved'),
      message: t(isOnline ? 'problems.sending' : 'workOrders.notes.keptOnPhone'),
    });
  }

  return (
    <FormScreen
      creating
      title={t('problems.report')}
      subtitle={asset.name}
      form={form}
      submitLabel={t('problems.send')}
      footerNote={<Footnote>{t('problems.outcome')}</Footnote>}
      onSubmit={send}
    >
      <FormSection>
        <TextField
          required
          control={control}
          name="title"
          label={t('problems.title')}
          placeholder={t('problems.titlePlaceholder')}
        />
        <TextField
          multiline
          control={control}
          name="description"
          label={t('problems.description')}
          placeholder={t('problems.descriptionPlaceholder')}
        />
        <PriorityField control={control} name="priority" />
      </FormSection>
      <FormSection title={t('photos.title')}>
        <DraftPhotos paths={picked.value} onChange={picked.onChange} />
      </FormSection>
    </FormScreen>
  );
}
