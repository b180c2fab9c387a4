import { buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { yieldToEventLoop } from '../domain/eventLoop';
import { clockTicked } from './device.slice';
import { createSpot } from './journal.thunks';
import { journalApi } from './journalApi';
import { type AppStore, openStore } from './store';

const readJournal = jest.fn();
const { endpoints } = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        readJournal: builder.query<null, void>({
            query: () => readJournal,
            providesTags: ['Journal'],
        }),
        readUnresponsiveServer: builder.query<null, void>({
            query: () => () => new Promise(() => undefined),
        }),
    }),
});

let context: TestContext;
let store: AppStore;

async function advanceClock(durationMs: number) {
    context.clock.advanceTime(durationMs);
    store.dispatch(clockTicked(context.clock.now()));
    await yieldToEventLoop();
}

async function saveSpot() {
    await store.dispatch(createSpot(buildSpotInput()));
    await yieldToEventLoop();
}

beforeEach(async () => {
    context = await createTestContext();
    store = await openStore(context);
    readJournal.mockResolvedValue(null);
    await store.dispatch(endpoints.readJournal.initiate());
    readJournal.mockClear();
});

test('repeats a query after a journal change', async () => {
    await saveSpot();
    expect(readJournal).toHaveBeenCalledTimes(1);
});

test('repeats a query after a journal change while another query is pending', async () => {
    void store.dispatch(endpoints.readUnresponsiveServer.initiate());
    await saveSpot();
    expect(readJournal).toHaveBeenCalledTimes(1);
});

test('repeats a query that was running during a journal change', async () => {
    readJournal.mockImplementationOnce(() => saveSpot().then(() => null));
    await store.dispatch(endpoints.readJournal.initiate(undefined, { forceRefetch: true }));
    await yieldToEventLoop();
    expect(readJournal).toHaveBeenCalledTimes(2);
});

test('repeats a query when the date changes', async () => {
    await advanceClock(86_400_000);
    expect(readJournal).toHaveBeenCalledTimes(1);
});

test('does not repeat a query when only the minute changes', async () => {
    await advanceClock(60_000);
    expect(readJournal).not.toHaveBeenCalled();
});

test('repeats a query when the entitlement changes', async () => {
    await context.settings.update({ premium: true });
    await yieldToEventLoop();
    expect(readJournal).toHaveBeenCalledTimes(1);
});
