import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Separator } from './Separator';

interface ListGroupProps {
  children: ReactNode;
}

/** A few rows in one card. A virtualized list wraps each row in ListCell instead. */
export function ListGroup({ children }: ListGroupProps) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
