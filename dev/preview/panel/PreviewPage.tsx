import './PreviewPage.css';

import { type ReactElement, useRef, useState } from 'react';

import {
    OPTION_DEFINITIONS,
    OPTION_NAMES,
    type OptionName,
    readPreviewOptions,
    writePreviewOptions,
} from '../previewOptions';
import { OptionControl } from './OptionControl';

const SCREEN_SIZES = ['390x844', '320x568', '430x932'];
const COLOR_SCHEMES = ['light', 'dark'];

/** The phone frame and the control panel beside it. */
export function PreviewPage(): ReactElement {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const [frameUrl] = useState(window.location.href);
    const [options, setOptions] = useState(() => readPreviewOptions(window.location.search));
    const [screenSize, setScreenSize] = useState(SCREEN_SIZES[0]);
    const [colorScheme, setColorScheme] = useState(COLOR_SCHEMES[0]);
    const [width, height] = screenSize.split('x');

    function changeOption(name: OptionName, value: string): void {
        const frameWindow = frameRef.current?.contentWindow;
        writePreviewOptions({ [name]: value });
        setOptions(readPreviewOptions(window.location.search));
        if (OPTION_DEFINITIONS[name].isStartupOption) {
            frameWindow?.location.replace(window.location.href);
        } else {
            void frameWindow?.preview.setOptions({ [name]: value });
        }
    }

    return (
        <main className="preview-page">
            <iframe
                ref={frameRef}
                title="Fernmark"
                src={frameUrl}
                width={width}
                height={height}
                style={{ colorScheme }}
            />
            <aside>
                <h1>Fernmark preview</h1>
                <OptionControl
                    label="Screen size"
                    choices={SCREEN_SIZES}
                    value={screenSize}
                    onChange={setScreenSize}
                />
                <OptionControl
                    label="Appearance"
                    choices={COLOR_SCHEMES}
                    value={colorScheme}
                    onChange={setColorScheme}
                />
                {OPTION_NAMES.map((name) => (
                    <OptionControl
                        key={name}
                        {...OPTION_DEFINITIONS[name]}
                        value={options[name]}
                        onChange={(value) => changeOption(name, value)}
                    />
                ))}
            </aside>
        </main>
    );
}
