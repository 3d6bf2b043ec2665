import { act, fireEvent, renderRouter } from 'expo-router/testing-library';
import { screen } from '@testing-library/react-native';
import { Providers } from '@/components/shell/providers';
import { settle } from './phone';

/** Does something to the app, and lets the screens catch up. */
export async function happen(action = () => {}) {
  await act(async () => void (await action()));
  // A read starts in one render and shows in a later one, which may start another.
  for (let pass = 0; pass < 4; pass += 1) {
    await act(async () => {
      await settle();
      jest.advanceTimersByTime(100);
    });
  }
}

export async function openApp(phone, initialUrl = '/', overrides = {}) {
  const wrapper = ({ children }) => (
    <Providers launch={phone.app.launch}>{children}</Providers>
  );
  const app = renderRouter(
    { appDir: './src/app', overrides },
    { initialUrl, wrapper },
  );
  await happen();
  return app;
}

export const button = (name) => screen.getByRole('button', { name });

export function press(name, role = 'button') {
  return happen(() => fireEvent.press(screen.getByRole(role, { name })));
}

// By label, because a tab reads "Measure" too.
export const measureButton = () => screen.getByLabelText('Measure');
export const pressMeasure = () =>
  happen(() => fireEvent.press(measureButton()));

export const openTab = (name) => press(`${name}, tab`);

export function type(label, text) {
  return happen(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Charts draw once they know their size, which only a real screen would tell them. */
export function layOutCharts() {
  const nativeEvent = { layout: { width: 318, height: 150 } };
  return happen(() =>
    screen
      .getAllByTestId('plot')
      .forEach((plot) => fireEvent(plot, 'layout', { nativeEvent })),
  );
}
