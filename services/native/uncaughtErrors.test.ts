import { handleUncaughtErrors } from './uncaughtErrors';

const error = new Error('thrown in a press handler');
const defaultHandler = jest.fn();
const onError = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(defaultHandler);
  handleUncaughtErrors(onError);
});

it('passes a fatal error on as non-fatal', () => {
  ErrorUtils.getGlobalHandler()(error, true);

  expect(defaultHandler.mock.calls).toEqual([[error, false]]);
});

it('reports the error to the app', () => {
  ErrorUtils.getGlobalHandler()(error, true);

  expect(onError).toHaveBeenCalledTimes(1);
});
