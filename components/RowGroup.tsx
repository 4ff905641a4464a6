import clsx from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { RowSeparator } from './RowSeparator';
import { SurfaceCard } from './SurfaceCard';

interface RowGroupProps {
  className?: string;
  children: ReactNode;
}

/** A card of rows, with a separator between each two. */
export function RowGroup({ className, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <SurfaceCard className={clsx('overflow-hidden', className)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}
