import { convertHtmlToText } from './html';

test.each([
    ['<p>One</p>\n<p>Two<br>Three</p>', 'One\nTwo\nThree'],
    ['<table><tr><td>Depth</td><td>4 m</td></tr></table>', 'Depth 4 m'],
    ['<style>p { color: red }</style><b>Caf&eacute;</b><script>run()</script>', 'Café'],
    ['<a href="https://example.com">Guide</a><img src="a.png">', 'Guide'],
    ['<b>&lt;i&gt;</b>', '<i>'],
])('converts %j to %j', (html, expected) => {
    expect(convertHtmlToText(html)).toBe(expected);
});

test.each([
    'Depth < 2 m, width > 5 m',
    'Key is <under the stone>',
    'One\n\nTwo',
    'example.com/?a=1&copy=2',
])('leaves the plain text %j unchanged', (text) => {
    expect(convertHtmlToText(text)).toBe(text);
});
