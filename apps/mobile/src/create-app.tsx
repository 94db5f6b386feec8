import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import { registerBackgroundUpload } from "@/data/uploads/background-upload";
import { type Services, ServicesProvider } from "@/services/services";

/** Returns the root component. Each entry point calls this once, with its own `services`. */
export function createApp(services: Services) {
  void SplashScreen.preventAutoHideAsync();
  registerBackgroundUpload(services);
  const routes = require.context("./app");

  return function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  };
}
