import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import { useSelectionHandler } from './useSelectionHandler';

interface OptionSheetProps<Key extends string> {
    visible: boolean;
    title: string;
    options: readonly { key: Key; title: string; subtitle?: string; icon?: IconName }[];
    /** When given, the options are radio buttons. Otherwise they are actions. */
    selectedKey?: Key;
    onSelect: (key: Key) => void;
    onClose: () => void;
}

/** A bottom sheet that closes when one of its options is chosen. */
export function OptionSheet<Key extends string>({
    visible,
    title,
    options,
    selectedKey,
    onSelect,
    onClose,
}: OptionSheetProps<Key>): ReactElement {
    const handleSelect = useSelectionHandler((key: Key) => {
        onClose();
        onSelect(key);
    });

    return (
        <BottomSheet visible={visible} title={title} onClose={onClose}>
            <ListGroup variant="muted" inset={options.some((option) => option.icon)}>
                {options.map(({ key, ...option }) => (
                    <ListItem
                        key={key}
                        {...option}
                        selected={selectedKey === undefined ? undefined : key === selectedKey}
                        onPress={() => handleSelect(key)}
                    />
                ))}
            </ListGroup>
        </BottomSheet>
    );
}
