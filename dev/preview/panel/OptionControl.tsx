import type { ReactElement } from 'react';

interface OptionControlProps {
    label: string;
    value: string;
    choices?: readonly string[];
    inputType?: string;
    onChange: (value: string) => void;
}

function OptionInput({ value, choices, inputType, onChange }: OptionControlProps): ReactElement {
    if (!choices) {
        return (
            <input
                type={inputType}
                value={value}
                onChange={({ target }) => onChange(target.value)}
            />
        );
    }
    if (choices.length === 2 && choices.includes('1')) {
        return (
            <input
                type="checkbox"
                checked={value === '1'}
                onChange={({ target }) => onChange(target.checked ? '1' : '0')}
            />
        );
    }
    return (
        <select value={value} onChange={({ target }) => onChange(target.value)}>
            {choices.map((choice) => (
                <option key={choice} value={choice}>
                    {choice || 'default'}
                </option>
            ))}
        </select>
    );
}

export function OptionControl(props: OptionControlProps): ReactElement {
    return (
        <label>
            <span>{props.label}</span>
            <OptionInput {...props} />
        </label>
    );
}
