import { type ReactNode, useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { selectCurrentSignIn } from "@/data/auth/auth-controller";
import { AuthContext } from "@/data/auth/hooks";
import { getSharedAuthController } from "@/data/auth/shared-auth-controller";
import { startOfflineDownloads } from "@/data/downloads/offline-downloads";
import { useServices } from "@/services/services";

export function AuthProvider({ children }: { children: ReactNode }) {
  const { controller, retainController } = getSharedAuthController(useServices());
  const scope = useStore(controller.store, (state) => selectCurrentSignIn(state)?.scope);

  useEffect(() => {
    const releaseController = retainController();
    void controller.restoreAuthSession();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void controller.resumeSync();
    });
    return () => {
      subscription.remove();
      void releaseController();
    };
  }, [controller, retainController]);

  // Started here and not by the scope, so that the background task spends its time on uploads.
  useEffect(() => scope && startOfflineDownloads(scope), [scope]);

  return <AuthContext value={controller}>{children}</AuthContext>;
}
