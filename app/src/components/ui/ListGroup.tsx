import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
    variant?: 'surface' | 'muted';
    /** Pass false for items without an icon. */
    inset?: boolean;
    children: ReactNode;
}

/** A card of list items separated by dividers. */
export function ListGroup({ variant, inset = true, children }: ListGroupProps): ReactElement {
    return (
        <Card padded={false} variant={variant}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((child, index) => (
                    <Fragment key={child.key}>
                        {index > 0 && <Divider inset={inset} />}
                        {child}
                    </Fragment>
                ))}
        </Card>
    );
}
