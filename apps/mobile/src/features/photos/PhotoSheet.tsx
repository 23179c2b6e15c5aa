import type { PropsWithChildren } from 'react';
import { Card, InlineError, Loading, Row, Sheet } from '../../design-system';
import type { PhotoSource, PickedPhoto } from '../../platform/photos/port';
import { usePlatform } from '../../shell/context';
import { useAction } from '../../shell/use-action';

interface Props {
  title: string;
  /** The sheet stays open until this is done, and shows why if it fails. */
  onPicked: (photo: PickedPhoto) => unknown;
  onClose: () => void;
}

/** Asks for a photo from the camera or the library. Its children are further rows. */
export function PhotoSheet({ title, onPicked, onClose, children }: PropsWithChildren<Props>) {
  const { pickPhoto } = usePlatform();
  const pick = useAction(async (source: PhotoSource) => {
    const photo = await pickPhoto(source);
    if (!photo) return;
    await onPicked(photo);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      {pick.busy ? (
        <Loading label="Getting the photo ready…" />
      ) : (
        <Card rows>
          <Row icon="camera-outline" title="Take a photo" onPress={() => pick.run('camera')} />
          <Row icon="images-outline" title="Choose a photo" onPress={() => pick.run('library')} />
          {children}
        </Card>
      )}
      <InlineError message={pick.error} />
    </Sheet>
  );
}
