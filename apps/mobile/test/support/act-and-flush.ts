import { act } from "@testing-library/react-native";

// TanStack Query notifies its observers through zero-delay timers, which can follow each other.
const NOTIFICATION_DURATION_MS = 20;

/** Runs `action` and then the background work and renders that it causes. */
export async function actAndFlush(action: () => unknown = () => {}): Promise<void> {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(NOTIFICATION_DURATION_MS);
  });
  // Effects run when the first `act` ends, and can start further requests.
  await act(() => jest.advanceTimersByTimeAsync(NOTIFICATION_DURATION_MS));
}
