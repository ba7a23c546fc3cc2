import { LIMITS } from '@retail-merchant/core';
import CameraIcon from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { callServer } from '@/data';
import { pickPhotos } from '@/device/pickers';
import { ask, Button, FieldFrame, Halves, Progress, Row, Tappable } from '@/ui';
import { ProductPicture } from '../parts';
import type { EditorForm } from './values';

export function PhotoField({ form, onUploading }: { form: EditorForm; onUploading(isUploading: boolean): void }) {
  const photoIds = useWatch({ control: form.control, name: 'photoIds' });
  const [progress, setProgress] = useState<{ done: number; of: number }>();
  const [error, setError] = useState<string>();
  const room = LIMITS.photosPerProduct - photoIds.length;
  const change = (edit: (ids: string[]) => string[]) =>
    form.setValue('photoIds', edit(form.getValues('photoIds')), { shouldDirty: true });

  async function add(source: 'camera' | 'library') {
    setError(undefined);
    try {
      const picked = await pickPhotos(source, room);
      const fitting = picked.slice(0, room);
      if (picked.length > room)
        setError(`A product can have ${LIMITS.photosPerProduct} photos, so the rest were left out.`);
      onUploading(true);
      for (const [done, compress] of fitting.entries()) {
        setProgress({ done, of: fitting.length });
        const { id } = await callServer('photos.upload', await compress());
        change((ids) => [...ids, id]);
      }
    } catch (failure) {
      setError(failure instanceof Error ? failure.message : 'That photo could not be read. Try a JPEG or PNG.');
    }
    setProgress(undefined);
    onUploading(false);
  }

  async function arrange(photoId: string) {
    const answers = [
      { label: 'Make it the main photo', value: 'first' },
      { label: 'Remove it', value: 'remove', kind: 'danger' },
    ] as const;
    const action = await ask({ title: 'Photo', answers: [...answers] });
    if (action) change((ids) => [...(action === 'first' ? [photoId] : []), ...ids.filter((id) => id !== photoId)]);
  }

  return (
    <FieldFrame label={`Photos (${photoIds.length} of ${LIMITS.photosPerProduct})`} error={error}>
      {photoIds.length > 0 && (
        <Row gap={2} wrap>
          {photoIds.map((photoId, at) => (
            <Tappable key={photoId} label={`Photo ${at + 1}`} onPress={() => arrange(photoId)}>
              <ProductPicture name="" photoId={photoId} size="large" />
            </Tappable>
          ))}
        </Row>
      )}
      {progress && <Progress label={`Uploading photo ${progress.done + 1} of ${progress.of}`} {...progress} />}
      {!progress && room > 0 && (
        <Halves>
          <Button kind="secondary" icon={CameraIcon} label="Take photo" onPress={() => add('camera')} />
          <Button kind="secondary" icon={ImagePlus} label="Add photos" onPress={() => add('library')} />
        </Halves>
      )}
    </FieldFrame>
  );
}
