import type { ReactElement } from 'react';
import { Row } from '../common/Layout.tsx';
import { Thumbnail } from '../photos/Thumbnail.tsx';

export function PhotoStrip({ keys }: { keys: string[] }): ReactElement | null {
  const size = { flex: 1, height: keys.length > 2 ? 88 : 160 };
  return keys.length === 0 ? null : (
    <Row>
      {keys.map((key, index) => (
        <Thumbnail key={key} photo={{ key }} label={`Image ${index + 1}`} size={size} />
      ))}
    </Row>
  );
}
