import React, { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Separator } from './Separator';

interface RowGroupProps {
  children: ReactNode;
}

/** Puts a separator between its children. */
export function RowGroup({ children }: RowGroupProps): React.JSX.Element {
  return (
    <>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </>
  );
}
