import { parseResponse } from './responses';

it.each([
    [401, '{"code":"invalid_code"}', 'invalidCode'],
    [401, '{"code":"unauthenticated"}', 'signInRequired'],
    [402, '', 'premiumRequired'],
    [413, '{"code":"quota_exceeded"}', 'quotaExceeded'],
    [418, '{"code":"code_of_a_newer_server"}', 'invalidRequest'],
    [502, '<html>Bad Gateway</html>', 'serverUnavailable'],
    [503, '{"code":"mail_unavailable"}', 'mailUnavailable'],
    [200, '{"spots":[', 'corruptTransfer'],
])('maps status %i with body %j to %s', (status, body, code) => {
    expect(() => parseResponse({ status, body, headers: {} })).toThrow(expect.objectContaining({ code }));
});

it.each(['Retry-After', 'retry-after'])('reads the header %s as seconds', (name) => {
    expect(() => parseResponse({ status: 429, body: '', headers: { [name]: '90' } })).toThrow(
        expect.objectContaining({ details: { retryAfterMs: 90_000 } }),
    );
});
