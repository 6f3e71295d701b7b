import { without } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XIcon } from '../../../components/icons';
import { AddPhotos, Thumbnail } from '../../../components/photos';
import { Row } from '../../../components/ui';
import { deleteFiles } from '../../../services/photoFiles';

interface Props {
  paths: string[];
  onChange: (paths: string[]) => void;
}

/** The photos of a form. Their files last until it closes, so saving must copy them. */
export function DraftPhotos({ paths, onChange }: Props) {
  const { t } = useTranslation();
  const [everPicked] = useState<string[]>([]);
  useEffect(() => () => void deleteFiles(everPicked), [everPicked]);

  function add(picked: string[]) {
    everPicked.push(...picked);
    onChange([...paths, ...picked]);
  }

  return (
    <>
      {paths.length > 0 && (
        <Row wrap>
          {paths.map((path, index) => (
            <Thumbnail
              key={path}
              photo={{ path }}
              label={t('photos.removeNumbered', { number: index + 1 })}
              badge={{ icon: XIcon, tone: 'neutral' }}
              onPress={() => onChange(without(paths, path))}
            />
          ))}
        </Row>
      )}
      <AddPhotos count={paths.length} onPicked={add} />
    </>
  );
}
