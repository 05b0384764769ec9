import React from 'react';
import { Photo, type PhotoProps } from '../common/Photo';
import type { CategoryId } from './categories';
import { CategoryIllustration } from './CategoryIllustration';

interface PlaceCoverProps extends PhotoProps {
  categoryId: CategoryId;
}

/** The place's photo, or its category illustration when it has none. */
export function PlaceCover({ categoryId, ...photoProps }: PlaceCoverProps): React.JSX.Element {
  if (photoProps.uri || photoProps.blurhash) {
    return <Photo {...photoProps} />;
  }
  return (
    <CategoryIllustration categoryId={categoryId} style={photoProps.style}>
      {photoProps.children}
    </CategoryIllustration>
  );
}
