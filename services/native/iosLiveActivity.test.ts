import * as Linking from 'expo-linking';

import { shuttleActivityFactory } from '@/widgets/ShuttleActivity';

import { iosLiveActivity } from './iosLiveActivity';
import { CONTENT } from './testing/content';

jest.mock('expo-linking');
jest.mock('expo-widgets', () => ({
  after: (date: Date) => ({ after: date }),
  createLiveActivity: () => ({ start: jest.fn(), getInstances: jest.fn() }),
}));

const factory = jest.mocked(shuttleActivityFactory);
const activity = {
  getId: () => 'a1',
  update: jest.fn(),
  end: jest.fn(),
  getPushToken: jest.fn(),
  addPushTokenListener: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Linking.createURL).mockImplementation((path) => `tukki://${path}`);
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove: jest.fn() } as never);
  activity.getPushToken.mockResolvedValue(null);
  activity.addPushTokenListener.mockReturnValue({ remove: jest.fn() });
  factory.start.mockReturnValue(activity as never);
  factory.getInstances.mockReturnValue([activity as never]);
});

it('starts with a link to the tracking and a stale date', async () => {
  await iosLiveActivity.start(CONTENT);

  expect(factory.start).toHaveBeenCalledWith(CONTENT.props, 'tukki://track/t1', new Date(180_000));
});

it('resolves to null when Live Activities are turned off', async () => {
  factory.start.mockImplementation(() => {
    throw new Error('Live Activities are not supported');
  });

  expect(await iosLiveActivity.start(CONTENT)).toBeNull();
});

it('updates with a new stale date', async () => {
  await iosLiveActivity.update('a1', CONTENT);

  expect(activity.update).toHaveBeenCalledWith(CONTENT.props, new Date(180_000));
});

it('ends an activity of a previous launch at once', async () => {
  await iosLiveActivity.end('a1');

  expect(activity.end).toHaveBeenCalledWith('immediate', undefined);
});

it('keeps final content on screen until its dismissal time', async () => {
  await iosLiveActivity.end('a1', { content: CONTENT, dismissAtMs: 600_000 });

  expect(activity.end).toHaveBeenCalledWith({ after: new Date(600_000) }, CONTENT.props);
});

it('reports the current token of a running activity', async () => {
  activity.getPushToken.mockResolvedValue('current');
  const listener = jest.fn();

  const unsubscribe = iosLiveActivity.addTokenListener(listener);
  await Promise.resolve();
  unsubscribe();

  expect(listener.mock.calls).toEqual([['a1', 'current']]);
});

it('reports the token of an activity that starts later', async () => {
  factory.getInstances.mockReturnValue([]);
  const listener = jest.fn();
  const unsubscribe = iosLiveActivity.addTokenListener(listener);

  await iosLiveActivity.start(CONTENT);
  activity.addPushTokenListener.mock.calls[0][0]({ activityId: 'a1', pushToken: 'issued' });
  unsubscribe();

  expect(listener.mock.calls).toEqual([['a1', 'issued']]);
});

it.each([
  ['tukki://track/t1', [['t1']]],
  ['tukki://other', []],
])('reports the launch URL %s as the taps %j', (url, expected) => {
  jest.mocked(Linking.getLinkingURL).mockReturnValue(url);
  const listener = jest.fn();

  iosLiveActivity.addTappedListener(listener);

  expect(listener.mock.calls).toEqual(expected);
});
