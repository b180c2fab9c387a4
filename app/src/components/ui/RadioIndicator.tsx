import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function RadioIndicator({ selected }: { selected: boolean }): ReactElement {
    return (
        <Icon
            name={selected ? 'check-circle' : 'circle-outline'}
            size={22}
            color={selected ? 'link' : 'outline'}
        />
    );
}
