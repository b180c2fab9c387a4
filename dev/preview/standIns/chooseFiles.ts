/** Opens the browser's file chooser. Resolves with no files when the user cancels. */
export function chooseFiles(
    attributes: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes);
        input.onchange = () => resolve([...(input.files ?? [])]);
        input.oncancel = () => resolve([]);
        input.click();
    });
}
