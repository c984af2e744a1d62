import { act, renderHook } from '@testing-library/react-native';
import { formatClockTime, MS_PER_MINUTE } from '@tukki/transit';

import { createProblem } from '@/testing/fakeApi';
import { createTestFeed } from '@/testing/feed';
import { runWithFullDisk } from '@/testing/storage';
import { advanceTime, setAppActive, setOnline, setUpTestPhone } from '@/testing/testPhone';

import { useFeed } from './useFeed';

const phone = setUpTestPhone();

async function renderFeed() {
  const { result } = renderHook(useFeed, { wrapper: phone.wrapper });
  await advanceTime();
  return result;
}

async function refreshFeed(result: Awaited<ReturnType<typeof renderFeed>>) {
  await act(() => result.current.refresh());
  await advanceTime();
}

function publishSecondFeed() {
  phone.api.feed = createTestFeed([{ lineId: 'L2' }]);
  phone.api.feedEtag = '"feed-2"';
}

const countFeedRequests = () =>
  phone.api.getRequestLines().filter((line) => line === 'GET /feed').length;

it('sends no request while signed out', async () => {
  await renderFeed();

  expect(countFeedRequests()).toBe(0);
});

describe('signed in', () => {
  beforeEach(() => phone.signIn());

  it('is an error when the first request fails', async () => {
    phone.api.routes['GET /feed'] = createProblem(500);

    const result = await renderFeed();

    expect(result.current.status).toBe('error');
  });

  it('has the cached feed on the first render after an offline restart', async () => {
    await renderFeed();
    await setOnline(false);
    await phone.restart();

    const { result } = renderHook(useFeed, { wrapper: phone.wrapper });

    expect(result.current).toMatchObject({ status: 'stale', feed: { lines: [{ id: 'L1' }] } });
    await advanceTime();
  });

  it('revalidates the cached feed by its ETag on launch', async () => {
    await renderFeed();
    await phone.restart();

    await renderFeed();

    expect(phone.api.requests.at(-1)!.headers['If-None-Match']).toBe('"feed-1"');
  });

  it('keeps the same timetable object after a 304', async () => {
    const result = await renderFeed();
    const { timetable } = result.current;

    await refreshFeed(result);

    expect(result.current.timetable).toBe(timetable);
  });

  it('refreshes once in 15 min, however many screens use it', async () => {
    await renderFeed();
    await advanceTime(MS_PER_MINUTE);
    const result = await renderFeed();

    await advanceTime(16 * MS_PER_MINUTE);

    expect(countFeedRequests()).toBe(2);
    expect(formatClockTime(result.current.updatedAtMs!)).toBe('10:15');
  });

  it('refreshes on return from more than 15 min in the background', async () => {
    const result = await renderFeed();
    await setAppActive(false);
    await advanceTime(20 * MS_PER_MINUTE);
    publishSecondFeed();

    await setAppActive(true);

    expect(result.current.feed!.lines[0]!.id).toBe('L2');
  });

  it('refreshes when the connection returns', async () => {
    const result = await renderFeed();
    await setOnline(false);
    publishSecondFeed();

    await setOnline(true);

    expect(result.current).toMatchObject({ status: 'ready', feed: { lines: [{ id: 'L2' }] } });
  });

  it.each([
    ['a 500', createProblem(500)],
    ["a captive portal's page", { body: '<html>Log in</html>' }],
    ["a captive portal's JSON", { body: { captive: true } }],
    ['a truncated feed', { body: '{"lines":[{"id":"L2"', headers: { etag: '"feed-2"' } }],
  ])('keeps the last good cache through %s and a restart', async (_, response) => {
    const firstResult = await renderFeed();
    phone.api.routes['GET /feed'] = response;
    await refreshFeed(firstResult);

    await phone.restart();

    const result = await renderFeed();
    expect(result.current).toMatchObject({ status: 'stale', feed: { lines: [{ id: 'L1' }] } });
  });

  it('shows a new feed that a full disk cannot store', async () => {
    const result = await renderFeed();
    publishSecondFeed();

    await runWithFullDisk(() => refreshFeed(result));

    expect(result.current).toMatchObject({ status: 'ready', feed: { lines: [{ id: 'L2' }] } });
  });

  it('stores that feed on the next 304, once the disk has space', async () => {
    const firstResult = await renderFeed();
    publishSecondFeed();
    await runWithFullDisk(() => refreshFeed(firstResult));
    await refreshFeed(firstResult);
    await setOnline(false);

    await phone.restart();

    expect((await renderFeed()).current.feed!.lines[0]!.id).toBe('L2');
  });

  it('tries again a minute after a 5xx', async () => {
    phone.api.routes['GET /feed'] = createProblem(503);
    await renderFeed();

    await advanceTime(90_000);

    expect(countFeedRequests()).toBe(2);
  });

  it('does not repeat a 4xx before the next regular refresh, even on another screen', async () => {
    phone.api.routes['GET /feed'] = createProblem(400);
    await renderFeed();

    await renderFeed();
    await advanceTime(14 * MS_PER_MINUTE);

    expect(countFeedRequests()).toBe(1);
  });
});
