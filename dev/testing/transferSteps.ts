import { strToU8 } from 'fflate';

import type { TestContext } from './createTestContext';
import { openTab, pressControl } from './journalSteps';
import { renderApp } from './renderApp';

/** Opens Settings and presses `rowTitle`. A document picker then returns a file with `content`. */
export async function openTransferRow(
    context: TestContext,
    rowTitle: string,
    content: Uint8Array | string = '',
): Promise<void> {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    context.documentPicker.selection = { name: 'picked', bytes };
    await renderApp(context);
    await openTab('Profile');
    await pressControl('Settings');
    await pressControl(rowTitle);
}
