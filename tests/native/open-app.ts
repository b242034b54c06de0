import axios, { AxiosError } from 'axios';
import { act, renderRouter } from 'expo-router/testing-library';

// No request leaves a test. A test that needs an answer sets an adapter of its own.
axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

/** Lets storage answer and timers run. `renderRouter` turns on Jest's fake timers. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Renders the whole app from the routes in app/, as if it had been launched by a link to `url`. */
export async function openApp(url = '/') {
  const app = await renderRouter('app', { initialUrl: url });
  await settle();
  return app;
}
