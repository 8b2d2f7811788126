import { Children, Fragment, isValidElement } from 'react';
import type { ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps) {
  return (
    <Card {...props} isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
