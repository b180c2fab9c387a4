import { decodeHTMLStrict } from 'entities';

// A list of known tags, so that plain text such as "<5 min" or "<secret>" is not taken for HTML.
const KNOWN_TAG =
    /<\/?(?:a|b|i|u|p|br|hr|em|strong|span|div|font|img|ul|ol|li|table|tr|td|h[1-6]|html|body|script|style)(?:\s[^<>]*)?\/?>/i;
const HIDDEN_CONTENT = /<!--[\s\S]*?(?:-->|$)|<(script|style|head)\b[\s\S]*?(?:<\/\1>|$)/gi;
const LINE_BREAK_TAG = /<br\b[^<>]*>/gi;
const BLOCK_TAGS = /(?:<\/?(?:p|div|hr|ul|ol|li|table|tr|h[1-6])\b[^<>]*> *)+/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const ANY_TAG = /<[/!?]?[a-z][^<>]*>/gi;

function removeTags(html: string): string {
    return html
        .replace(HIDDEN_CONTENT, '')
        .replace(/[\n\r\t]/g, ' ')
        .replace(LINE_BREAK_TAG, '\n')
        .replace(BLOCK_TAGS, '\n')
        .replace(CELL_END_TAG, ' ')
        .replace(ANY_TAG, '')
        .replace(/ {2,}/g, ' ')
        .replace(/ ?\n ?/g, '\n')
        .replace(/\n{3,}/g, '\n\n');
}

/** Returns the text that a browser would display for `description`, which may be plain text. */
export function convertHtmlToText(description: string): string {
    const text = KNOWN_TAG.test(description) ? removeTags(description) : description;
    return decodeHTMLStrict(text).trim();
}
