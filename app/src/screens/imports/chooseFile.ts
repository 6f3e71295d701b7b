import { MAX_IMPORT_BYTES } from '@domain/api/imports';
import { showToast } from '../../components/ui';
import { i18next } from '../../i18n';
import { pickDocument } from '../../services/documentPicker';

export interface ChosenFile {
  name: string;
  content: Blob;
}

function refuse(message: string): null {
  showToast({ tone: 'danger', title: i18next.t('imports.notOpened'), message });
  return null;
}

/** Says itself why a file can't be used. */
export async function chooseFile(): Promise<ChosenFile | null> {
  try {
    const picked = await pickDocument();
    if ((picked?.size ?? 0) > MAX_IMPORT_BYTES) {
      return refuse(i18next.t('imports.tooLarge', { megabytes: MAX_IMPORT_BYTES / 2 ** 20 }));
    }
    return picked && { name: picked.name, content: await picked.read() };
  } catch {
    return refuse(i18next.t('imports.notOpenedMessage'));
  }
}
