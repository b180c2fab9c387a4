import { screen } from '@testing-library/react-native';

import { FAKE_CODE } from '../../../../dev/fakes/FakeServer';
import { interceptOnce } from '../../../../dev/testing/backupFixtures';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { enterText, pressControl } from '../../../../dev/testing/journalSteps';
import { openTransferRow } from '../../../../dev/testing/transferSteps';

let context: TestContext;

async function submitEmail(email: string = ' Hiker@Example.com ') {
    await enterText('Email address', email);
    await pressControl('Send code');
}

beforeEach(async () => {
    context = await createTestContext();
    await openTransferRow(context, 'Sign in');
});

describe('SignInScreen', () => {
    it('refuses an incomplete address without a request', async () => {
        await submitEmail('hiker');
        expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
        expect(context.server.requests).toEqual([]);
    });

    it('offers a retry when the server is unreachable', async () => {
        interceptOnce(context.server, 'POST', () => Promise.reject(new Error('ECONNREFUSED')));
        await submitEmail();
        await pressControl('Try again');
        expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    });

    it('signs in with the right code after a wrong one', async () => {
        await submitEmail();
        await enterText('Six-digit code', '000000');
        await screen.findByText('Wrong or expired code');
        await enterText('Six-digit code', FAKE_CODE);
        expect(
            await screen.findByRole('button', { name: /^hiker@example\.com/ }),
        ).toBeOnTheScreen();
    });

    it('restarts the countdown with a new code', async () => {
        await submitEmail();
        context.clock.advanceTime(600_000);
        await screen.findByText('This code has expired');
        await pressControl('Send a new code');
        expect(await screen.findByText('Expires in 10:00')).toBeOnTheScreen();
    });

    it('states how long a rate limit lasts', async () => {
        interceptOnce(context.server, 'POST', async () => ({
            status: 429,
            headers: { 'retry-after': '1450' },
        }));
        await submitEmail();
        expect(
            await screen.findByText('Too many attempts. Try again in 25 min.'),
        ).toBeOnTheScreen();
    });

    it('returns from the code to the typed address', async () => {
        await submitEmail();
        await pressControl('Back');
        expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(
            'hiker@example.com',
        );
    });
});
