import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
    variant?: 'surface' | 'muted';
    children: ReactNode;
}

/** A card of list items with an inset divider between each two. */
export function ListGroup({ variant, children }: ListGroupProps): ReactElement {
    return (
        <Card padded={false} variant={variant}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((child, index) => (
                    <Fragment key={child.key}>
                        {index > 0 && <Divider inset />}
                        {child}
                    </Fragment>
                ))}
        </Card>
    );
}
